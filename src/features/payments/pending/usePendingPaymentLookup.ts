import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateRecords } from '@/api/queryKeys';
import { useIsOnline } from '@/store/connectivity';
import { rejectIfSessionEnds } from '@/store/session';

import { showPaymentRecorded } from '../showPaymentRecorded';
import { lookUpPayment } from './paymentDelivery';
import { usePendingPaymentStore } from './pendingPaymentStore';

const LOOKUP_INTERVAL_MS = 10_000;

async function lookUpPendingPayments(queryClient: QueryClient): Promise<void> {
  const { payments, sendingIds } = usePendingPaymentStore.getState();
  for (const pendingPayment of payments.filter(({ body }) => !sendingIds.includes(body.id))) {
    // After a failed lookup the payment stays pending, and the next interval tries again.
    const recordedPayments = await rejectIfSessionEnds(lookUpPayment(pendingPayment)).catch(
      () => null,
    );
    if (recordedPayments) {
      invalidateRecords(queryClient, 'payment');
      showPaymentRecorded(recordedPayments);
    }
  }
}

/** Looks up unconfirmed payments at start, on reconnection and periodically. */
export function usePendingPaymentLookup(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    void lookUpPendingPayments(queryClient);
    const interval = setInterval(() => lookUpPendingPayments(queryClient), LOOKUP_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOnline, queryClient]);
}
