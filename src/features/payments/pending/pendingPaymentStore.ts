import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Schemas } from '@/api/types';
import { storageKeys } from '@/constants/storageKeys';

export type PaymentRequest =
  | { type: 'single'; body: Schemas['PaymentInput'] }
  | { type: 'batch'; body: Schemas['PaymentBatchInput'] };

export type PaymentSubmission = PaymentRequest & {
  clientId: string;
  /** Names the client and the bookings, for display when nothing else is cached. */
  label: string;
};

/** A request that was sent and has no known outcome. Its id is `body.id`. */
export type PendingPayment = PaymentSubmission & { lastSentAt: number };

interface PendingPaymentState {
  payments: PendingPayment[];
  /** The requests still in flight. Not persisted: none is after a restart. */
  sendingIds: string[];
}

export const usePendingPaymentStore = create<PendingPaymentState>(() => ({
  payments: [],
  sendingIds: [],
}));

export function getAllocations(
  request: PaymentRequest,
): Schemas['PaymentBatchInput']['allocations'] {
  return request.type === 'batch' ? request.body.allocations : [request.body];
}

export async function restorePendingPayments(): Promise<void> {
  const storedPayments = await AsyncStorage.getItem(storageKeys.pendingPayments);
  usePendingPaymentStore.setState({ payments: JSON.parse(storedPayments ?? '[]') });
}

function getOtherPayments(id: string): PendingPayment[] {
  return usePendingPaymentStore.getState().payments.filter(({ body }) => body.id !== id);
}

function storePayments(payments: PendingPayment[]): Promise<void> {
  usePendingPaymentStore.setState({ payments });
  return payments.length > 0
    ? AsyncStorage.setItem(storageKeys.pendingPayments, JSON.stringify(payments))
    : AsyncStorage.removeItem(storageKeys.pendingPayments);
}

export function savePendingPayment(payment: PendingPayment): Promise<void> {
  return storePayments([...getOtherPayments(payment.body.id), payment]);
}

export function removePendingPayment(id: string): Promise<void> {
  return storePayments(getOtherPayments(id));
}

export function erasePendingPayments(): Promise<void> {
  return storePayments([]);
}

export function setIsSending(id: string, isSending: boolean): void {
  usePendingPaymentStore.setState(({ sendingIds }) => ({
    sendingIds: isSending ? [...sendingIds, id] : sendingIds.filter((other) => other !== id),
  }));
}
