import { t } from 'i18next';

import type { Payment } from '@/api/types';
import { formatDate } from '@/utils/dates';
import { formatMoney, sumCents } from '@/utils/money';
import { formatLabelledLine, joinLines } from '@/utils/text';

/** The payments of a batch share these values unless one of them was edited. */
function joinDistinct(payments: Payment[], getText: (payment: Payment) => string): string {
  return [...new Set(payments.map(getText))].join(', ');
}

function describeAllocation(payment: Payment): string {
  return formatLabelledLine(
    payment.booking_code,
    t('payments.receipt.batchLine', {
      amount: formatMoney(payment.amount_cents),
      balance: formatMoney(payment.booking_balance_due_cents),
    }),
  );
}

/** One plain-text receipt for a payment, or for all the payments of a batch. */
export function buildReceipt(companyName: string, allPayments: Payment[]): string {
  const payments = allPayments.filter((payment) => payment.voided_at === null);
  const totalCents = sumCents(payments.map((payment) => payment.amount_cents));
  const remainingCents = sumCents(payments.map((payment) => payment.booking_balance_due_cents));

  return joinLines(
    companyName,
    t('payments.receipt.title'),
    '',
    formatLabelledLine(
      t('clients.client'),
      joinDistinct(payments, (payment) => payment.client_name),
    ),
    formatLabelledLine(
      t('payments.receipt.booking', { count: payments.length }),
      joinDistinct(payments, (payment) => payment.booking_code),
    ),
    formatLabelledLine(t('payments.receipt.amount'), formatMoney(totalCents)),
    formatLabelledLine(
      t('payments.fields.method'),
      joinDistinct(payments, (payment) => t(`payments.methods.${payment.method}`)),
    ),
    formatLabelledLine(
      t('payments.fields.date'),
      joinDistinct(payments, (payment) => formatDate(payment.paid_at, 'longDate')),
    ),
    formatLabelledLine(t('payments.receipt.remainingBalance'), formatMoney(remainingCents)),
    ...(payments.length > 1 ? ['', ...payments.map(describeAllocation)] : []),
  );
}
