import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateBooking } from '@/api/bookings';
import type { Booking } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { QueryScreen } from '@/components/QueryScreen';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';
import { formatMoney } from '@/utils/money';

import { getBookingKey, useBooking } from '../queries';
import { BookingForm } from './BookingForm';
import { getChangedFields, toBookingValues, type BookingFields } from './bookingSchema';

export function EditBookingScreen({ route }: StackScreenProps<'EditBooking'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  return (
    <QueryScreen
      query={query}
      variant="form"
      title={t('bookings.form.editTitle')}
      skeleton={['card', 'card']}
    >
      {(booking) => <EditBookingForm booking={booking} />}
    </QueryScreen>
  );
}

function EditBookingForm({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const values = toBookingValues(booking);
  const update = useRecordMutation(
    'booking',
    (fields: BookingFields) => updateBooking(booking.id, getChangedFields(values, fields)),
    getBookingKey,
  );
  const paidHint = t('bookings.form.paidHint', { amount: formatMoney(booking.paid_cents) });

  return (
    <BookingForm
      title={t('bookings.form.editTitle')}
      subtitle={booking.code}
      values={values}
      priceHint={booking.paid_cents > 0 ? paidHint : undefined}
      save={async (fields) => {
        await update.mutateAsync(fields);
        showSuccess(t('bookings.form.updated'));
      }}
    />
  );
}
