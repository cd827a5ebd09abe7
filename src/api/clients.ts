import { sendRequest } from './http';
import type { Client, Page, Schemas } from './types';

export function fetchClients(search?: string, cursor?: string): Promise<Page<Client>> {
  return sendRequest('get', '/clients', { query: { search, cursor } });
}

export function fetchClient(id: string): Promise<Client> {
  return sendRequest('get', '/clients/{id}', { path: { id } });
}

export function createClient(body: Schemas['ClientInput']): Promise<Client> {
  return sendRequest('post', '/clients', { body });
}

export function updateClient(id: string, body: Schemas['ClientInput']): Promise<Client> {
  return sendRequest('put', '/clients/{id}', { path: { id }, body });
}

export function deleteClient(id: string): Promise<void> {
  return sendRequest('delete', '/clients/{id}', { path: { id } });
}
