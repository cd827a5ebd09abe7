import { t } from 'i18next';

import type { Payment } from '@/api/types';
import { showSuccess, type SnackbarAction } from '@/store/snackbar';
import { formatMoney, sumCents } from '@/utils/money';

export function showPaymentRecorded(payments: Payment[], action?: SnackbarAction): void {
  const amount = formatMoney(sumCents(payments.map((payment) => payment.amount_cents)));
  showSuccess(t('payments.recorded', { amount }), action);
}
