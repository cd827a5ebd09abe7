import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchPayment, fetchPaymentBatch, updatePayment } from '@/api/payments';
import { queryRoots } from '@/api/queryKeys';
import type { BookingDetail, Payment, PaymentBatch } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { bookingDetailsKey } from '@/features/bookings/queries';
import { applyChangedFields } from '@/utils/changedFields';

import { getPaymentValues, paymentSchema, type PaymentFields } from './paymentSchema';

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

function getPaymentFields(payment: Payment): PaymentFields {
  return paymentSchema.parse(getPaymentValues(payment));
}

export function usePaymentUpdate(
  payment: Payment,
): UseMutationResult<Payment, Error, PaymentFields> {
  async function savePayment(fields: PaymentFields): Promise<Payment> {
    const latestFields = getPaymentFields(await fetchPayment(payment.id));
    return updatePayment(
      payment.id,
      applyChangedFields(getPaymentFields(payment), fields, latestFields),
    );
  }

  return useRecordMutation('payment', savePayment, getPaymentKey);
}

export function usePaymentBatch(id: string): UseQueryResult<PaymentBatch> {
  return useQuery({
    queryKey: [queryRoots.payments, 'batch', id],
    queryFn: () => fetchPaymentBatch(id),
  });
}
