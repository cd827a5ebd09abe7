import { t } from 'i18next';

import type { Booking } from '@/api/types';
import { formatDate } from '@/utils/dates';
import { formatPhone } from '@/utils/phone';
import { capitalize, joinDetails } from '@/utils/text';

export interface DocumentField {
  label: string;
  value: string;
}

function omitEmptyFields(fields: { label: string; value: string | null }[]): DocumentField[] {
  return fields.filter((field): field is DocumentField => Boolean(field.value));
}

export function formatPickupDate(booking: Booking): string {
  return capitalize(formatDate(booking.pickup_at, 'weekdayLongDate'));
}

function describeDriverVehicle(booking: Booking): string {
  return joinDetails(booking.driver_vehicle, booking.driver_plate);
}

/** The booking's vehicle, unless the description of the driver's vehicle already contains it. */
function getDistinctVehicle(booking: Booking): string | null {
  const { vehicle } = booking;
  const isRepeated =
    vehicle !== null &&
    describeDriverVehicle(booking).toLowerCase().includes(vehicle.toLowerCase());
  return isRepeated ? null : vehicle;
}

/** What the client may know of the service. `notes` are for the driver, and are left out. */
export function getServiceFields(booking: Booking): DocumentField[] {
  return omitEmptyFields([
    { label: t('bookings.fields.passengers'), value: String(booking.passengers) },
    { label: t('bookings.fields.flight'), value: booking.flight_no },
    { label: t('bookings.fields.vehicle'), value: getDistinctVehicle(booking) },
  ]);
}

export function getDriverFields(booking: Booking): DocumentField[] {
  const { driver_name: name, driver_phone: phone } = booking;
  return omitEmptyFields([
    { label: t('bookings.fields.driver'), value: name ?? t('documents.driverPending') },
    { label: t('documents.driverPhone'), value: phone && formatPhone(phone) },
    { label: t('documents.driverVehicle'), value: describeDriverVehicle(booking) },
  ]);
}
