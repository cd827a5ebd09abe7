import { getTimeZone } from '@/utils/dates';

import { sendRequest } from './http';
import type { QueryParameters } from './operationTypes';
import type { FinanceSummary, Page, Schemas, Transaction } from './types';

export type TransactionFilter = QueryParameters<'/finance/transactions'>;
export type OpenBalancePage = Schemas['OpenBalancePage'];

export function fetchFinanceSummary(month: string): Promise<FinanceSummary> {
  return sendRequest('get', '/finance/summary', { query: { month, time_zone: getTimeZone() } });
}

export function fetchTransactions(
  filter: TransactionFilter,
  cursor?: string,
): Promise<Page<Transaction>> {
  return sendRequest('get', '/finance/transactions', { query: { ...filter, cursor } });
}

export function fetchOpenBalances(search?: string, cursor?: string): Promise<OpenBalancePage> {
  return sendRequest('get', '/finance/open-balances', { query: { search, cursor } });
}
