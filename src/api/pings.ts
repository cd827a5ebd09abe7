import { catchNotFound } from './errors';
import { sendRequest } from './http';
import type { Ping, Schemas } from './types';

export function createPing(bookingId: string, body: Schemas['PingInput']): Promise<Ping> {
  return sendRequest('post', '/bookings/{id}/pings', { path: { id: bookingId }, body });
}

/** Resolves to null while the booking has no ping. */
export function fetchLatestPing(bookingId: string): Promise<Ping | null> {
  const path = { id: bookingId };
  return catchNotFound(sendRequest('get', '/bookings/{id}/pings/latest', { path }));
}
