import { getTimeZone } from '@/utils/dates';

import { sendRequest } from './http';
import type { QueryParameters } from './operationTypes';
import type { Booking, BookingDetail, DriverBooking, Page, Schemas } from './types';

// These routes answer in the caller's role. The operator's screens use the default type argument,
// and the driver's screens pass `DriverBooking`.

export type BookingFilter = QueryParameters<'/bookings'>;

export function fetchBookings<Item extends Booking | DriverBooking = Booking>(
  filter: BookingFilter,
  cursor?: string,
): Promise<Page<Item>> {
  const query = { ...filter, cursor, time_zone: getTimeZone() };
  return sendRequest('get', '/bookings', { query }) as Promise<Page<Item>>;
}

export function fetchBooking<Detail extends BookingDetail | DriverBooking = BookingDetail>(
  id: string,
): Promise<Detail> {
  return sendRequest('get', '/bookings/{id}', { path: { id } }) as Promise<Detail>;
}

export function changeBookingStatus<Detail extends BookingDetail | DriverBooking = BookingDetail>(
  id: string,
  body: Schemas['StatusChange'],
): Promise<Detail> {
  return sendRequest('post', '/bookings/{id}/status', { path: { id }, body }) as Promise<Detail>;
}

export function createBooking(body: Schemas['BookingInput']): Promise<BookingDetail> {
  return sendRequest('post', '/bookings', { body });
}

export function updateBooking(id: string, body: Schemas['BookingPatch']): Promise<BookingDetail> {
  return sendRequest('patch', '/bookings/{id}', { path: { id }, body });
}

export function deleteBooking(id: string): Promise<void> {
  return sendRequest('delete', '/bookings/{id}', { path: { id } });
}
