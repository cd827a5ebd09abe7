import { sendRequest } from './http';
import type { QueryParameters } from './operationTypes';
import type { Driver, Page, Schemas } from './types';

export type DriverFilter = QueryParameters<'/drivers'>;

export function fetchDrivers(filter: DriverFilter, cursor?: string): Promise<Page<Driver>> {
  return sendRequest('get', '/drivers', { query: { ...filter, cursor } });
}

export function fetchDriver(id: string): Promise<Driver> {
  return sendRequest('get', '/drivers/{id}', { path: { id } });
}

export function createDriver(body: Schemas['DriverInput']): Promise<Driver> {
  return sendRequest('post', '/drivers', { body });
}

export function updateDriver(id: string, body: Schemas['DriverInput']): Promise<Driver> {
  return sendRequest('put', '/drivers/{id}', { path: { id }, body });
}

export function deleteDriver(id: string): Promise<Schemas['DriverDeletion']> {
  return sendRequest('delete', '/drivers/{id}', { path: { id } });
}

export function createInvite(id: string): Promise<Schemas['Invite']> {
  return sendRequest('post', '/drivers/{id}/invite', { path: { id } });
}
