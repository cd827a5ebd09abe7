import { t } from 'i18next';

import type { Booking } from '@/api/types';
import { formatTime } from '@/utils/dates';
import { formatLabelledLine, joinDetails, joinLines } from '@/utils/text';

import { formatPickupDate, getDriverFacts, getServiceFacts, type Fact } from './tripFacts';

function formatFact({ label, value }: Fact): string {
  return formatLabelledLine(label, value);
}

/** The plain-text details of a booking. Like the voucher, they state no amount. */
export function buildBookingMessage(companyName: string, booking: Booking): string {
  const tripFacts: Fact[] = [
    { label: t('bookings.fields.client'), value: booking.client_name },
    { label: t('bookings.fields.date'), value: formatPickupDate(booking) },
    { label: t('bookings.fields.time'), value: formatTime(booking.pickup_at) },
    { label: t('bookings.fields.pickup'), value: booking.pickup_address },
    { label: t('bookings.fields.dropoff'), value: booking.dropoff_address },
    ...getServiceFacts(booking),
  ];
  return joinLines(
    companyName,
    joinDetails(
      t('documents.bookingCode', { code: booking.code }),
      booking.status === 'cancelled' && t('bookings.statuses.cancelled'),
    ),
    '',
    ...tripFacts.map(formatFact),
    '',
    ...getDriverFacts(booking).map(formatFact),
  );
}
