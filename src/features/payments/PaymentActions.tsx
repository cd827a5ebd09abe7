import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { voidPayment } from '@/api/payments';
import type { Payment } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { ActionRows } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/store/confirmation';
import { useIsOnline } from '@/store/connectivity';
import { showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';
import { formatMoney } from '@/utils/money';

import { getPaymentKey } from './queries';
import { useShareReceipt } from './useShareReceipt';

export function PaymentActions({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const voiding = useRecordMutation('payment', voidPayment, getPaymentKey);

  async function voidAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('payments.voiding.title', { amount: formatMoney(payment.amount_cents) }),
      message: t('payments.voiding.message', { code: payment.booking_code }),
      confirmLabel: t('payments.voiding.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await voiding.mutateAsync(payment.id);
      showSuccess(t('payments.voiding.success'));
    }
  }

  return (
    <ActionRows
      actions={[
        {
          label: t('payments.edit'),
          icon: 'create-outline',
          isWrite: true,
          onPress: () => navigation.navigate('EditPayment', { paymentId: payment.id }),
        },
        {
          label: t('payments.voiding.action'),
          icon: 'ban-outline',
          tone: 'error',
          isWrite: true,
          onPress: () => voidAfterConfirmation().catch(showError),
        },
      ]}
    />
  );
}

export function ShareReceiptButton({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { shareReceipt, isPending } = useShareReceipt();
  const { id, batch_id: batchId } = payment;
  return (
    <Button
      icon="share-outline"
      label={t('payments.receipt.share')}
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() => (batchId ? shareReceipt('batch', batchId) : shareReceipt('single', id))}
    />
  );
}
