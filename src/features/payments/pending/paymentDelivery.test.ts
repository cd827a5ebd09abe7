import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, ConnectionError } from '@/api/errors';
import { createPayment, createPaymentBatch, fetchPayment, fetchPaymentBatch } from '@/api/payments';
import type { Payment } from '@/api/types';
import { storageKeys } from '@/constants/storageKeys';

import {
  deliverPayment,
  DISCARD_DELAY_MS,
  discardPayment,
  lookUpPayment,
  UnconfirmedPaymentError,
} from './paymentDelivery';
import {
  erasePendingPayments,
  restorePendingPayments,
  savePendingPayment,
  usePendingPaymentStore,
  type PaymentSubmission,
} from './pendingPaymentStore';

jest.mock('@/api/payments');

const submission: PaymentSubmission = {
  type: 'single',
  body: { id: 'p1', booking_id: 'b1', amount_cents: 100, method: 'pix', paid_at: '2027-01-11' },
  clientId: 'c1',
  label: 'TR-0001',
};
const payment = { id: 'p1' } as Payment;
const notFound = new ApiError(404, { code: 'not_found', message: '' });

function getPendingIds() {
  return usePendingPaymentStore.getState().payments.map(({ body }) => body.id);
}

async function createPendingPayment(ageMs: number) {
  const pendingPayment = { ...submission, lastSentAt: Date.now() - ageMs };
  await savePendingPayment(pendingPayment);
  return pendingPayment;
}

beforeEach(async () => {
  jest.mocked(createPayment).mockReset();
  await erasePendingPayments();
});

it('stores the request before sending it', async () => {
  let storedWhileSending: string | null = null;
  jest.mocked(createPayment).mockImplementation(async () => {
    storedWhileSending = await AsyncStorage.getItem(storageKeys.pendingPayments);
    return payment;
  });
  await deliverPayment(submission);
  expect(storedWhileSending).toContain('"id":"p1"');
});

it('removes an accepted payment', async () => {
  jest.mocked(createPayment).mockResolvedValue(payment);
  await deliverPayment(submission);
  expect(getPendingIds()).toEqual([]);
});

it('removes a refused payment', async () => {
  const refusal = new ApiError(422, { code: 'amount_exceeds_balance', message: '' });
  jest.mocked(createPayment).mockRejectedValue(refusal);
  await expect(deliverPayment(submission)).rejects.toBe(refusal);
  expect(getPendingIds()).toEqual([]);
});

it('reports a recorded batch although one of its bookings was deleted', async () => {
  jest.mocked(createPaymentBatch).mockRejectedValue(notFound);
  jest
    .mocked(fetchPaymentBatch)
    .mockResolvedValue({ id: 'p1', total_cents: 100, payments: [payment] });
  const body = { id: 'p1', method: 'pix' as const, paid_at: '2027-01-11', allocations: [] };
  expect(await deliverPayment({ ...submission, type: 'batch', body })).toEqual([payment]);
});

it.each([
  ['a timeout', new ConnectionError('timeout')],
  ['a 500', new ApiError(500, { code: 'internal_error', message: '' })],
  ['a 401', new ApiError(401, { code: 'unauthorized', message: '' })],
])('keeps the payment pending after %s', async (_name, error) => {
  jest.mocked(createPayment).mockRejectedValue(error);
  await expect(deliverPayment(submission)).rejects.toBeInstanceOf(UnconfirmedPaymentError);
  expect(getPendingIds()).toEqual(['p1']);
});

it('restores a pending payment after a restart', async () => {
  await createPendingPayment(0);
  usePendingPaymentStore.setState({ payments: [] });
  await restorePendingPayments();
  expect(getPendingIds()).toEqual(['p1']);
});

it('resolves a pending payment that the lookup finds', async () => {
  jest.mocked(fetchPayment).mockResolvedValue(payment);
  await lookUpPayment(await createPendingPayment(0));
  expect(getPendingIds()).toEqual([]);
});

it('neither sends nor removes a payment that the lookup does not find', async () => {
  jest.mocked(fetchPayment).mockRejectedValue(notFound);
  await lookUpPayment(await createPendingPayment(DISCARD_DELAY_MS));
  expect(createPayment).not.toHaveBeenCalled();
  expect(getPendingIds()).toEqual(['p1']);
});

it('refuses to discard within a minute of the last send', async () => {
  jest.mocked(fetchPayment).mockRejectedValue(notFound);
  await expect(discardPayment(await createPendingPayment(0))).rejects.toThrow('less than');
  expect(getPendingIds()).toEqual(['p1']);
});

it('refuses to discard without a fresh answer', async () => {
  jest.mocked(fetchPayment).mockRejectedValue(new ConnectionError('timeout'));
  await expect(discardPayment(await createPendingPayment(DISCARD_DELAY_MS))).rejects.toThrow();
  expect(getPendingIds()).toEqual(['p1']);
});

it('discards after a fresh 404', async () => {
  jest.mocked(fetchPayment).mockRejectedValue(notFound);
  await discardPayment(await createPendingPayment(DISCARD_DELAY_MS));
  expect(getPendingIds()).toEqual([]);
});
