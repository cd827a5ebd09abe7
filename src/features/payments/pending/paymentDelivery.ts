import { catchNotFound, hasErrorStatus } from '@/api/errors';
import { createPayment, createPaymentBatch, fetchPayment, fetchPaymentBatch } from '@/api/payments';
import type { Payment } from '@/api/types';

import {
  removePendingPayment,
  savePendingPayment,
  setIsSending,
  type PaymentRequest,
  type PaymentSubmission,
  type PendingPayment,
} from './pendingPaymentStore';

/** A 404 may precede a slow commit, so it proves nothing until this long after the last send. */
export const DISCARD_DELAY_MS = 60_000;

/** The server checks the id before the balance, so after these it holds no such payment. */
const REFUSAL_STATUSES = [400, 403, 404, 413, 422];

/** The payment may or may not be recorded. It stays pending until a lookup or a retry decides. */
export class UnconfirmedPaymentError extends Error {
  override name = 'UnconfirmedPaymentError';
}

async function postPayments(request: PaymentRequest): Promise<Payment[]> {
  if (request.type === 'single') {
    return [await createPayment(request.body)];
  }
  // The retry of a recorded batch gets a 404 if one of its bookings was deleted meanwhile.
  const batch = await catchNotFound(createPaymentBatch(request.body));
  return (batch ?? (await fetchPaymentBatch(request.body.id))).payments;
}

export async function fetchPayments(type: PaymentRequest['type'], id: string): Promise<Payment[]> {
  return type === 'batch' ? (await fetchPaymentBatch(id)).payments : [await fetchPayment(id)];
}

/** Stores the request, sends it, and removes it only once the server has accepted or refused it. */
export async function deliverPayment(submission: PaymentSubmission): Promise<Payment[]> {
  const { id } = submission.body;
  setIsSending(id, true);
  try {
    await savePendingPayment({ ...submission, lastSentAt: Date.now() });
    const payments = await postPayments(submission);
    await removePendingPayment(id);
    return payments;
  } catch (cause) {
    if (!hasErrorStatus(cause, ...REFUSAL_STATUSES)) {
      throw new UnconfirmedPaymentError(`The outcome of payment ${id} is unknown`, { cause });
    }
    await removePendingPayment(id);
    throw cause;
  } finally {
    setIsSending(id, false);
  }
}

/** Resolves a pending payment if the server holds it. Returns null if it does not. Never sends it. */
export async function lookUpPayment({ type, body }: PendingPayment): Promise<Payment[] | null> {
  const payments = await catchNotFound(fetchPayments(type, body.id));
  if (payments) {
    await removePendingPayment(body.id);
  }
  return payments;
}

export function getDiscardWaitMs({ lastSentAt }: PendingPayment, now: number): number {
  return Math.max(0, lastSentAt + DISCARD_DELAY_MS - now);
}

/** Removes a pending payment after a fresh 404. Returns its payments if it was recorded after all. */
export async function discardPayment(pendingPayment: PendingPayment): Promise<Payment[] | null> {
  const { id } = pendingPayment.body;
  if (getDiscardWaitMs(pendingPayment, Date.now()) > 0) {
    throw new Error(`Payment ${id} was sent less than ${DISCARD_DELAY_MS} ms ago`);
  }
  const payments = await lookUpPayment(pendingPayment);
  await removePendingPayment(id);
  return payments;
}
