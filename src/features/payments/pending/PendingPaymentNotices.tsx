import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordMutation } from '@/api/useRecordMutation';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useIsOnline } from '@/store/connectivity';
import { showFailure, showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';
import { formatMoney, sumCents } from '@/utils/money';

import { showPaymentRecorded } from '../showPaymentRecorded';
import {
  deliverPayment,
  discardPayment,
  getDiscardWaitMs,
  UnconfirmedPaymentError,
} from './paymentDelivery';
import { getAllocations, usePendingPaymentStore, type PendingPayment } from './pendingPaymentStore';
import { usePendingPayments, type PendingPaymentScope } from './usePendingPayments';

function useDiscardWaitSeconds(payment: PendingPayment): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(interval);
  }, []);
  return Math.ceil(getDiscardWaitMs(payment, now) / 1_000);
}

function PendingPaymentNotice({ payment }: { payment: PendingPayment }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSending = usePendingPaymentStore((state) => state.sendingIds.includes(payment.body.id));
  const seconds = useDiscardWaitSeconds(payment);
  const delivery = useRecordMutation('payment', deliverPayment);
  const discard = useRecordMutation('payment', discardPayment);
  const totalCents = sumCents(getAllocations(payment).map(({ amount_cents }) => amount_cents));

  function showRetryError(error: unknown): void {
    if (error instanceof UnconfirmedPaymentError) {
      showFailure(t('payments.pending.unknownOutcome'));
    } else {
      showError(error);
    }
  }

  async function discardUnlessRecorded(): Promise<void> {
    const recordedPayments = await discard.mutateAsync(payment);
    if (recordedPayments) {
      showPaymentRecorded(recordedPayments);
    } else {
      showSuccess(t('payments.pending.discarded'));
    }
  }

  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t('payments.pending.title', { amount: formatMoney(totalCents) })}
      message={t('payments.pending.message', { label: payment.label })}
    >
      <Button
        variant="destructiveText"
        label={t(seconds > 0 ? 'payments.pending.discardIn' : 'payments.pending.discard', {
          seconds,
        })}
        disabled={!isOnline || isSending || seconds > 0}
        isLoading={discard.isPending}
        onPress={() => discardUnlessRecorded().catch(showError)}
      />
      <Button
        variant="text"
        label={t('common.retry')}
        disabled={!isOnline || discard.isPending}
        isLoading={isSending}
        onPress={() => delivery.mutateAsync(payment).then(showPaymentRecorded, showRetryError)}
      />
    </Notice>
  );
}

interface PendingPaymentNoticesProps extends PendingPaymentScope {
  /** The id that the surrounding form submits, whose progress the form shows itself. */
  excludedId?: string;
}

export function PendingPaymentNotices({
  excludedId,
  ...scope
}: PendingPaymentNoticesProps): ReactElement[] {
  return usePendingPayments(scope)
    .filter(({ body }) => body.id !== excludedId)
    .map((payment) => <PendingPaymentNotice key={payment.body.id} payment={payment} />);
}
