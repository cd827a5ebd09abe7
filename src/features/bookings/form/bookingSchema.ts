import dayjs from 'dayjs';
import * as z from 'zod';

import type { Booking, Schemas } from '@/api/types';
import { pickChangedFields } from '@/utils/changedFields';
import { formatTime, getToday, toCalendarDate } from '@/utils/dates';
import { formatOptionalKilometres } from '@/utils/distance';
import {
  optionalDistance,
  optionalOdometer,
  optionalText,
  priceCents,
  requiredChoice,
  requiredText,
  withMessage,
} from '@/utils/fieldSchemas';
import { formatAmount } from '@/utils/money';

const passengerLimits = { min: 1, max: 50 };

const passengerCount = requiredText
  .transform(Number)
  .refine(
    (count) =>
      Number.isInteger(count) && count >= passengerLimits.min && count <= passengerLimits.max,
    withMessage('out_of_range', passengerLimits),
  );

export const bookingSchema = z
  .object({
    client_id: requiredChoice,
    client_name: z.string(),
    driver_id: optionalText,
    driver_name: z.string(),
    pickup_address: requiredText,
    dropoff_address: requiredText,
    pickup_date: requiredChoice,
    pickup_time: requiredChoice,
    passengers: passengerCount,
    flight_no: optionalText,
    price_cents: priceCents,
    vehicle: optionalText,
    notes: optionalText,
    odometer_start: optionalOdometer,
    odometer_end: optionalOdometer,
    distance_km: optionalDistance,
  })
  .refine(({ odometer_start: start, odometer_end: end }) => end === null || end >= (start ?? 0), {
    ...withMessage('odometer_order'),
    path: ['odometer_end'],
  })
  .transform(({ client_name, driver_name, pickup_date, pickup_time, ...fields }) => ({
    ...fields,
    pickup_at: dayjs(`${pickup_date}T${pickup_time}`).toISOString(),
    distance_km: hasOdometerReading(fields) ? null : fields.distance_km,
  }));

export type BookingValues = z.input<typeof bookingSchema>;
export type BookingFields = z.output<typeof bookingSchema>;

function hasOdometerReading(readings: Pick<Booking, 'odometer_start' | 'odometer_end'>): boolean {
  return readings.odometer_start !== null || readings.odometer_end !== null;
}

/** The form's text for an existing booking, or for the parts known of a new one. */
export function toBookingValues(booking: Partial<Booking>): BookingValues {
  const { pickup_at: pickupAt, odometer_start = null, odometer_end = null } = booking;
  const isDistanceTyped = !hasOdometerReading({ odometer_start, odometer_end });
  return {
    client_id: booking.client_id ?? '',
    client_name: booking.client_name ?? '',
    driver_id: booking.driver_id ?? '',
    driver_name: booking.driver_name ?? '',
    pickup_address: booking.pickup_address ?? '',
    dropoff_address: booking.dropoff_address ?? '',
    pickup_date: pickupAt ? toCalendarDate(pickupAt) : getToday(),
    pickup_time: pickupAt ? formatTime(pickupAt) : '',
    passengers: String(booking.passengers ?? 1),
    flight_no: booking.flight_no ?? '',
    price_cents: booking.price_cents === undefined ? '' : formatAmount(booking.price_cents),
    vehicle: booking.vehicle ?? '',
    notes: booking.notes ?? '',
    odometer_start: formatOptionalKilometres(odometer_start),
    odometer_end: formatOptionalKilometres(odometer_end),
    distance_km: isDistanceTyped ? formatOptionalKilometres(booking.distance_km) : '',
  };
}

/** Only what the operator changed, so an edit cannot erase a reading that a driver sent meanwhile. */
export function getChangedFields(
  initialValues: BookingValues,
  fields: BookingFields,
): Schemas['BookingPatch'] {
  return pickChangedFields(bookingSchema.parse(initialValues), fields);
}
