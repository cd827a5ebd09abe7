import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchPayment, fetchPaymentBatch } from '@/api/payments';
import { queryRoots } from '@/api/queryKeys';
import type { BookingDetail, Payment, PaymentBatch } from '@/api/types';
import { bookingDetailsKey } from '@/features/bookings/queries';

export function getPaymentKey({ id }: { id: string }): readonly unknown[] {
  return [queryRoots.payments, 'detail', id];
}

function findPaymentInBookings(queryClient: QueryClient, id: string): Payment | undefined {
  return queryClient
    .getQueriesData<BookingDetail>({ queryKey: bookingDetailsKey })
    .flatMap(([, booking]) => booking?.payments ?? [])
    .find((payment) => payment.id === id);
}

export function usePayment(id: string): UseQueryResult<Payment> {
  const queryClient = useQueryClient();
  return useQuery<Payment>({
    queryKey: getPaymentKey({ id }),
    queryFn: () => fetchPayment(id),
    placeholderData: () => findPaymentInBookings(queryClient, id),
  });
}

export function usePaymentBatch(id: string): UseQueryResult<PaymentBatch> {
  return useQuery({
    queryKey: [queryRoots.payments, 'batch', id],
    queryFn: () => fetchPaymentBatch(id),
  });
}
