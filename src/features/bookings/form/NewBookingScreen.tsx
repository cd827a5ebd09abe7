import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createBooking, updateBooking } from '@/api/bookings';
import { createOrUpdate } from '@/api/createOrUpdate';
import { useRecordMutation } from '@/api/useRecordMutation';
import { useRecordId } from '@/hooks/useRecordId';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';

import { getBookingKey } from '../queries';
import { BookingForm } from './BookingForm';
import { toBookingValues, type BookingFields } from './bookingSchema';

export function NewBookingScreen({
  navigation,
  route,
}: StackScreenProps<'NewBooking'>): ReactElement {
  const { t } = useTranslation();
  const id = useRecordId();
  const creation = useRecordMutation(
    'booking',
    (fields: BookingFields) => createOrUpdate(createBooking, updateBooking, id, fields),
    getBookingKey,
  );
  const client = route.params?.client;
  // Computed once, so that the default date does not change at midnight.
  const [values] = useState(() =>
    toBookingValues({ client_id: client?.id, client_name: client?.name }),
  );

  return (
    <BookingForm
      title={t('bookings.new')}
      values={values}
      save={async (fields) => {
        const { code } = await creation.mutateAsync(fields);
        showSuccess(t('bookings.form.created', { code }));
      }}
      onSaved={() => navigation.replace('BookingDetail', { bookingId: id })}
    />
  );
}
