import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createBooking } from '@/api/bookings';
import { useRecordMutation } from '@/api/useRecordMutation';
import { useRecordId } from '@/hooks/useRecordId';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';

import { getBookingKey } from '../queries';
import { BookingForm } from './BookingForm';
import { toBookingValues } from './bookingSchema';

export function NewBookingScreen({
  navigation,
  route,
}: StackScreenProps<'NewBooking'>): ReactElement {
  const { t } = useTranslation();
  const id = useRecordId();
  const creation = useRecordMutation('booking', createBooking, getBookingKey);
  const client = route.params?.client;

  return (
    <BookingForm
      title={t('bookings.new')}
      initialValues={toBookingValues({ client_id: client?.id, client_name: client?.name })}
      save={(fields) => creation.mutateAsync({ id, ...fields })}
      onSaved={({ code }) => {
        showSuccess(t('bookings.form.created', { code }));
        navigation.replace('BookingDetail', { bookingId: id });
      }}
    />
  );
}
