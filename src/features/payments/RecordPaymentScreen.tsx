import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Chip } from '@/components/Chip';
import { AmountCard } from '@/components/form/AmountCard';
import { FormScreen } from '@/components/form/FormScreen';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { useBooking } from '@/features/bookings/queries';
import { useFrozenValue } from '@/hooks/useFrozenValue';
import { useSubmit } from '@/hooks/useSubmit';
import type { StackScreenProps } from '@/navigation/types';
import { formatAmount, formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { describeRemainder } from './describeRemainder';
import { PaymentBookingCard } from './PaymentBookingCard';
import { MethodAndDateFields, NoteField } from './PaymentFields';
import { PendingPaymentNotices } from './pending/PendingPaymentNotices';
import { useNewPaymentForm } from './useNewPaymentForm';

export function RecordPaymentScreen({ route }: StackScreenProps<'RecordPayment'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  return (
    <QueryScreen
      query={query}
      variant="form"
      title={t('payments.record')}
      skeleton={['card', 'card']}
    >
      {(booking) => <RecordPaymentForm latestBooking={booking} />}
    </QueryScreen>
  );
}

function RecordPaymentForm({ latestBooking }: { latestBooking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookingId = latestBooking.id;
  const { paymentId, form, cents, submitButton, recordPayment } = useNewPaymentForm(
    latestBooking.balance_due_cents,
    { bookingId },
  );
  const { control, formState } = form;
  // A live update can report this very payment before its response arrives.
  const booking = useFrozenValue(latestBooking, formState.isSubmitting);
  const balanceCents = booking.balance_due_cents;
  const isCancelled = booking.status === 'cancelled';
  const submit = useSubmit(form, (fields) =>
    recordPayment({
      type: 'single',
      body: { id: paymentId, booking_id: bookingId, ...fields },
      clientId: booking.client_id,
      label: joinDetails(booking.client_name, booking.code),
    }),
  );

  function fillFullBalance(): void {
    form.setValue('amount_cents', formatAmount(balanceCents), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function editPrice(): void {
    form.clearErrors('amount_cents');
    navigation.navigate('EditBooking', { bookingId });
  }

  return (
    <FormScreen
      title={t('payments.record')}
      formState={formState}
      submit={{ ...submitButton, disabled: submitButton.disabled || isCancelled, onPress: submit }}
    >
      <PendingPaymentNotices bookingId={bookingId} excludedId={paymentId} />
      {balanceCents === 0 && (
        <Notice
          tone={isCancelled ? 'error' : 'success'}
          icon={isCancelled ? 'close-circle-outline' : 'checkmark-circle-outline'}
          title={t(isCancelled ? 'errors.booking_cancelled' : 'payments.alreadyPaid')}
        />
      )}
      <PaymentBookingCard booking={booking} />
      <AmountCard
        control={control}
        name="amount_cents"
        label={t('payments.fields.amount')}
        hint={describeRemainder(balanceCents, cents, t('payments.settlesBooking'))}
      >
        {cents !== balanceCents && !isCancelled && (
          <Row wrap justify="center">
            {balanceCents > 0 && (
              <Chip
                label={t('payments.fullBalance', { amount: formatMoney(balanceCents) })}
                onPress={fillFullBalance}
              />
            )}
            {cents !== null && cents > balanceCents && (
              <Chip label={t('payments.editPrice')} onPress={editPrice} />
            )}
          </Row>
        )}
      </AmountCard>
      <MethodAndDateFields control={control} />
      <NoteField control={control} />
    </FormScreen>
  );
}
