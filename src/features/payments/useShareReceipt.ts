import { useState } from 'react';

import { useAccount } from '@/features/auth/useAccount';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { rejectIfSessionEnds } from '@/store/session';
import { showError } from '@/utils/errorMessages';

import { fetchPayments } from './pending/paymentDelivery';
import type { PaymentRequest } from './pending/pendingPaymentStore';
import { buildReceipt } from './receipt';

interface ReceiptSharing {
  /** `id` is that of a payment or of a batch, as `type` says. */
  shareReceipt(type: PaymentRequest['type'], id: string): Promise<void>;
  isPending: boolean;
}

/** A receipt states the remaining balance to a client, so it is built from fresh data. */
export function useShareReceipt(): ReceiptSharing {
  const { sharing } = useDeviceServices();
  const account = useAccount();
  const [isPending, setIsPending] = useState(false);

  async function shareReceipt(type: PaymentRequest['type'], id: string): Promise<void> {
    setIsPending(true);
    try {
      const payments = await rejectIfSessionEnds(fetchPayments(type, id));
      await sharing.shareText(buildReceipt(account.company_name, payments));
    } catch (error) {
      showError(error);
    } finally {
      setIsPending(false);
    }
  }

  return { shareReceipt, isPending };
}
