import { t } from 'i18next';

import type { Booking } from '@/api/types';
import { formatTime } from '@/utils/dates';
import { formatLabelledLine, joinDetails, joinLines } from '@/utils/text';

import {
  formatPickupDate,
  getDriverFields,
  getServiceFields,
  type DocumentField,
} from './tripFields';

function formatField({ label, value }: DocumentField): string {
  return formatLabelledLine(label, value);
}

/** The plain-text details of a booking. Like the voucher, they state no amount. */
export function buildBookingMessage(companyName: string, booking: Booking): string {
  const tripFields: DocumentField[] = [
    { label: t('bookings.fields.client'), value: booking.client_name },
    { label: t('bookings.fields.date'), value: formatPickupDate(booking) },
    { label: t('bookings.fields.time'), value: formatTime(booking.pickup_at) },
    { label: t('bookings.fields.pickup'), value: booking.pickup_address },
    { label: t('bookings.fields.dropoff'), value: booking.dropoff_address },
    ...getServiceFields(booking),
  ];
  return joinLines(
    companyName,
    joinDetails(
      t('documents.bookingCode', { code: booking.code }),
      booking.status === 'cancelled' && t('bookings.statuses.cancelled'),
    ),
    '',
    ...tripFields.map(formatField),
    '',
    ...getDriverFields(booking).map(formatField),
  );
}
