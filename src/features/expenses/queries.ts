import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { fetchExpense } from '@/api/expenses';
import { findCachedItem } from '@/api/pagination';
import { queryRoots } from '@/api/queryKeys';
import type { Expense, Transaction } from '@/api/types';
import { transactionListsKey } from '@/features/finance/queries';

export function getExpenseKey({ id }: { id: string }): readonly unknown[] {
  return [queryRoots.expenses, 'detail', id];
}

function toExpense(transaction: Transaction): Expense {
  return {
    id: transaction.id,
    booking_id: transaction.booking_id,
    booking_code: transaction.booking_code,
    category: transaction.category ?? 'other',
    amount_cents: transaction.amount_cents,
    spent_at: transaction.transaction_date,
    description: transaction.description ?? '',
  };
}

export function useExpense(id: string): UseQueryResult<Expense> {
  const queryClient = useQueryClient();
  return useQuery<Expense>({
    queryKey: getExpenseKey({ id }),
    queryFn: () => fetchExpense(id),
    placeholderData: () => {
      const transaction = findCachedItem<Transaction>(queryClient, transactionListsKey, id);
      return transaction && toExpense(transaction);
    },
  });
}
