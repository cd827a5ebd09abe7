import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecordMutation } from '@/api/useRecordMutation';
import type { ButtonProps } from '@/components/Button';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { usePreferencesStore } from '@/store/preferences';
import { showFailure } from '@/store/snackbar';
import { formatAmount, formatMoney, parseCents } from '@/utils/money';

import {
  getNewPaymentValues,
  paymentSchema,
  type PaymentFields,
  type PaymentValues,
} from './paymentSchema';
import { deliverPayment, UnconfirmedPaymentError } from './pending/paymentDelivery';
import type { PaymentSubmission } from './pending/pendingPaymentStore';
import { usePendingPayments, type PendingPaymentScope } from './pending/usePendingPayments';
import { showPaymentRecorded } from './showPaymentRecorded';
import { useShareReceipt } from './useShareReceipt';

interface NewPaymentForm {
  paymentId: string;
  form: UseFormReturn<PaymentValues, unknown, PaymentFields>;
  /** The typed amount, or null while it is not valid. */
  cents: number | null;
  /** False while the amount still follows the suggestion. */
  isAmountFixed: boolean;
  submitButton: Omit<ButtonProps, 'onPress'>;
  /** Sends the payment and leaves the screen. Rejects, and stays, if the server refuses it. */
  recordPayment(submission: PaymentSubmission): Promise<void>;
}

/** What recording one payment and recording a batch have in common. */
export function useNewPaymentForm(
  suggestedCents: number,
  scope: PendingPaymentScope,
): NewPaymentForm {
  const { t } = useTranslation();
  const paymentId = useRecordId();
  const delivery = useRecordMutation('payment', deliverPayment);
  const { shareReceipt } = useShareReceipt();
  const form = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: getNewPaymentValues(suggestedCents),
  });
  const { dirtyFields, isSubmitting, isSubmitted } = form.formState;
  const leaveForm = useDiscardGuard(form.formState);
  const cents = parseCents(useWatch({ control: form.control, name: 'amount_cents' }));
  // Entering an unconfirmed payment again under a new id is how it would be recorded twice.
  const isBlocked = usePendingPayments(scope).some(({ body }) => body.id !== paymentId);

  // A cached balance may be refreshed after the form opens. The amount follows it until the
  // operator types or submits one.
  const isAmountFixed = dirtyFields.amount_cents === true || isSubmitting || isSubmitted;
  useEffect(() => {
    if (!isAmountFixed) {
      form.resetField('amount_cents', { defaultValue: formatAmount(suggestedCents) });
    }
  }, [form, isAmountFixed, suggestedCents]);

  async function recordPayment(submission: PaymentSubmission): Promise<void> {
    try {
      const payments = await delivery.mutateAsync(submission);
      usePreferencesStore.setState({ lastPaymentMethod: submission.body.method });
      showPaymentRecorded(payments, {
        label: t('payments.receipt.short'),
        onPress: () => shareReceipt(submission.type, paymentId),
      });
    } catch (error) {
      if (!(error instanceof UnconfirmedPaymentError)) {
        throw error;
      }
      showFailure(t('payments.pending.unknownOutcome'));
    }
    leaveForm();
  }

  const label = cents
    ? t('payments.recordAmount', { amount: formatMoney(cents) })
    : t('payments.record');
  return {
    paymentId,
    form,
    cents,
    isAmountFixed,
    recordPayment,
    submitButton: { label: isBlocked ? t('payments.pending.blocked') : label, disabled: isBlocked },
  };
}
