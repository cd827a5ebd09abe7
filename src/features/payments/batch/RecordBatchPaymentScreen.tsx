import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking, Client } from '@/api/types';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { AmountCard } from '@/components/form/AmountCard';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Section } from '@/components/Section';
import { useOpenBookings } from '@/features/bookings/queries';
import { useClient } from '@/features/clients/queries';
import type { StackScreenProps } from '@/navigation/types';
import { formatMoney } from '@/utils/money';

import { describeRemainder } from '../describeRemainder';
import { MethodAndDateFields, NoteField } from '../PaymentFields';
import { PendingPaymentNotices } from '../pending/PendingPaymentNotices';
import { MAX_BATCH_SIZE } from './allocation';
import { AllocationRow } from './AllocationRow';
import { AllocationSheet } from './AllocationSheet';
import { useBatchPaymentForm } from './useBatchPaymentForm';

export function RecordBatchPaymentScreen({
  route,
}: StackScreenProps<'RecordBatchPayment'>): ReactElement {
  const { t } = useTranslation();
  const clientQuery = useClient(route.params.clientId);
  const bookingsQuery = useOpenBookings(route.params.clientId);
  const screenProps = { variant: 'form', title: t('payments.record') } as const;

  return (
    <QueryScreen query={clientQuery} skeleton={['card', 'rows']} {...screenProps}>
      {(client) => (
        <QueryScreen query={bookingsQuery} skeleton={['card', 'rows']} {...screenProps}>
          {(bookings) => (
            <BatchPaymentForm client={client} bookings={bookings.slice(0, MAX_BATCH_SIZE)} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

interface BatchPaymentFormProps {
  client: Client;
  bookings: Booking[];
}

function BatchPaymentForm(props: BatchPaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const batch = useBatchPaymentForm(props.client, props.bookings);
  const { form, client, bookings, amounts, appliedCents, mismatch, isAdjusted } = batch;
  const [adjustment, setAdjustment] = useState<{ booking: Booking; cents: number } | null>(null);
  const resetAction = { label: t('payments.batch.reset'), onPress: batch.resetAdjustments };

  return (
    <FormScreen
      title={t('payments.record')}
      subtitle={t('payments.batch.subtitle', {
        name: client.name,
        amount: formatMoney(client.open_balance_cents),
      })}
      formState={form.formState}
      submit={{ ...batch.submitButton, onPress: batch.submit }}
    >
      <PendingPaymentNotices clientId={client.id} excludedId={batch.paymentId} />
      {bookings.length === 0 && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title={t('payments.batch.nothingOpen')}
        />
      )}
      <AmountCard
        control={form.control}
        name="amount_cents"
        label={t('payments.fields.amount')}
        hint={
          mismatch ??
          describeRemainder(client.open_balance_cents, batch.cents, t('payments.batch.settlesAll'))
        }
      >
        {mismatch && appliedCents > 0 && (
          <Chip
            label={t('payments.batch.useApplied', { amount: formatMoney(appliedCents) })}
            onPress={() => batch.setAmount(appliedCents)}
          />
        )}
      </AmountCard>
      <MethodAndDateFields control={form.control} />
      {bookings.length > 0 && (
        <Section
          title={t(`payments.batch.${isAdjusted ? 'appliedAsChosen' : 'appliedOldestFirst'}`)}
          action={isAdjusted ? resetAction : undefined}
        >
          <RowGroup>
            {bookings.map((booking, index) => {
              const cents = amounts[index] ?? 0;
              return (
                <AllocationRow
                  key={booking.id}
                  booking={booking}
                  cents={cents}
                  onToggle={() =>
                    cents > 0 ? batch.setBookingAmount(booking, 0) : batch.includeBooking(booking)
                  }
                  onAdjust={() => setAdjustment({ booking, cents })}
                />
              );
            })}
          </RowGroup>
          {client.open_booking_count > MAX_BATCH_SIZE && (
            <AppText variant="caption" color="textTertiary">
              {t('payments.batch.limit', { count: MAX_BATCH_SIZE })}
            </AppText>
          )}
        </Section>
      )}
      <NoteField control={form.control} />
      {adjustment && (
        <AllocationSheet
          {...adjustment}
          onDismiss={() => setAdjustment(null)}
          onApply={(cents) => {
            batch.setBookingAmount(adjustment.booking, cents);
            setAdjustment(null);
          }}
        />
      )}
    </FormScreen>
  );
}
