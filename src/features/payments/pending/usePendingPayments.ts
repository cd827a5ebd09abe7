import { getAllocations, usePendingPaymentStore, type PendingPayment } from './pendingPaymentStore';

export interface PendingPaymentScope {
  bookingId?: string;
  clientId?: string;
}

/** The pending payments of a booking or a client, or all of them. */
export function usePendingPayments({ bookingId, clientId }: PendingPaymentScope): PendingPayment[] {
  const payments = usePendingPaymentStore((state) => state.payments);
  return payments.filter(
    (payment) =>
      (!clientId || payment.clientId === clientId) &&
      (!bookingId || getAllocations(payment).some(({ booking_id }) => booking_id === bookingId)),
  );
}
