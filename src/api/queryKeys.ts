import type { QueryClient } from '@tanstack/react-query';

import type { RecordType } from './types';

/** The first element of every query key. */
export const queryRoots = {
  account: 'account',
  bookings: 'bookings',
  clients: 'clients',
  company: 'company',
  drivers: 'drivers',
  expenses: 'expenses',
  finance: 'finance',
  payments: 'payments',
  pings: 'pings',
} as const;

const { account, bookings, clients, company, drivers, expenses, finance, payments, pings } =
  queryRoots;

const affectedRoots: Record<RecordType, string[]> = {
  booking: [bookings, clients, drivers, expenses, finance, payments],
  payment: [bookings, clients, finance, payments],
  expense: [expenses, finance],
  client: [bookings, clients, finance, payments],
  driver: [account, bookings, drivers, finance],
  company: [account, company],
  document: [bookings],
  ping: [pings],
};

/** Refetches everything that shows a record of `recordTypes`, after a write here or elsewhere. */
export function invalidateRecords(queryClient: QueryClient, ...recordTypes: RecordType[]): void {
  const roots = recordTypes.flatMap((recordType) => affectedRoots[recordType]);
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => roots.some((root) => root === queryKey[0]),
  });
}
