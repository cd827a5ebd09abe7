import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  fetchFinanceSummary,
  fetchOpenBalances,
  fetchTransactions,
  type OpenBalancePage,
  type TransactionFilter,
} from '@/api/finance';
import { usePagedQuery, type PagedQuery } from '@/api/pagination';
import { queryRoots } from '@/api/queryKeys';
import type { FinanceSummary, OpenBalance, Transaction } from '@/api/types';
import { useIsOnline } from '@/store/connectivity';
import { addMonths } from '@/utils/dates';

export const transactionListsKey = [queryRoots.finance, 'transactions'] as const;

function getSummaryOptions(month: string): UseQueryOptions<FinanceSummary> {
  return {
    queryKey: [queryRoots.finance, 'summary', month],
    queryFn: () => fetchFinanceSummary(month),
  };
}

/** While `isPlaceholderData`, the summary is that of the previously requested month. */
export function useFinanceSummary(month: string): UseQueryResult<FinanceSummary> {
  const isOnline = useIsOnline();
  return useQuery({
    ...getSummaryOptions(month),
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useAdjacentMonthPrefetch(month: string): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const offset of [-1, 1]) {
      void queryClient.prefetchQuery(getSummaryOptions(addMonths(month, offset)));
    }
  }, [queryClient, month]);
}

/** With `keepsPreviousRows`, the list keeps its height while the rows of a new filter load. */
export function useTransactions(
  filter: TransactionFilter,
  { keepsPreviousRows = false } = {},
): PagedQuery<Transaction> {
  return usePagedQuery(
    [...transactionListsKey, filter],
    (cursor) => fetchTransactions(filter, cursor),
    { keepsPreviousRows },
  );
}

export function useOpenBalances(search?: string): PagedQuery<OpenBalance, OpenBalancePage> {
  return usePagedQuery(
    [queryRoots.finance, 'open-balances', { search }],
    (cursor) => fetchOpenBalances(search, cursor),
    { keepsPreviousRows: true },
  );
}
