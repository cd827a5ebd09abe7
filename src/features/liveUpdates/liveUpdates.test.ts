import { focusManager, onlineManager, QueryClient, QueryObserver } from '@tanstack/react-query';

import { fetchAccount } from '@/api/auth';
import { UNAUTHORIZED_CLOSE_CODE } from '@/api/events';
import { queryRoots } from '@/api/queryKeys';
import type { RecordType } from '@/api/types';
import { FakeWebSocket } from '@/testing/FakeWebSocket';

import { COALESCING_WINDOW_MS, startLiveUpdates } from './liveUpdates';

jest.mock('@/api/auth', () => ({ fetchAccount: jest.fn(async () => undefined) }));

let queryClient: QueryClient;
let stopLiveUpdates: () => void;

/** Mounts a query, cached unless `firstFetchMs` is given, and returns its fetch function. */
function observeQuery(root: string, firstFetchMs?: number) {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, firstFetchMs, 'new')));
  const initialData = firstFetchMs === undefined ? 'cached' : undefined;
  new QueryObserver(queryClient, { queryKey: [root], queryFn, initialData }).subscribe(jest.fn());
  return queryFn;
}

function receiveChange(recordType: RecordType) {
  FakeWebSocket.getLatest().receiveMessage({ type: 'change', record_type: recordType, id: 'id' });
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
  queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  stopLiveUpdates = startLiveUpdates('session-token', queryClient);
});

afterEach(() => {
  stopLiveUpdates();
  jest.useRealTimers();
});

it('refetches only the queries that a change affects', async () => {
  const fetchPings = observeQuery(queryRoots.pings);
  const fetchBookings = observeQuery(queryRoots.bookings);

  receiveChange('ping');
  await jest.advanceTimersByTimeAsync(COALESCING_WINDOW_MS);

  expect(fetchPings).toHaveBeenCalledTimes(1);
  expect(fetchBookings).not.toHaveBeenCalled();
});

it('refetches once for a batch of 200 payments', async () => {
  const fetchBookings = observeQuery(queryRoots.bookings);

  for (let paymentCount = 0; paymentCount < 200; paymentCount += 1) {
    receiveChange('payment');
    receiveChange('booking');
  }
  await jest.advanceTimersByTimeAsync(5_000);

  expect(fetchBookings).toHaveBeenCalledTimes(1);
});

it('refetches again for a change in a later window', async () => {
  const fetchBookings = observeQuery(queryRoots.bookings);
  receiveChange('booking');
  await jest.advanceTimersByTimeAsync(COALESCING_WINDOW_MS);

  receiveChange('booking');
  await jest.advanceTimersByTimeAsync(COALESCING_WINDOW_MS);

  expect(fetchBookings).toHaveBeenCalledTimes(2);
});

it('refetches a cached query when the connection becomes ready', () => {
  const fetchFinance = observeQuery(queryRoots.finance);

  FakeWebSocket.getLatest().receiveMessage({ type: 'ready' });

  expect(fetchFinance).toHaveBeenCalledTimes(1);
});

it.each([
  [
    'the connection became ready',
    () => FakeWebSocket.getLatest().receiveMessage({ type: 'ready' }),
  ],
  ['a change arrived', () => receiveChange('booking')],
])('repeats a first fetch that was in flight when %s', async (_, receiveMessage) => {
  const fetchBookings = observeQuery(queryRoots.bookings, 1_000);

  receiveMessage();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(fetchBookings).toHaveBeenCalledTimes(2);
});

it('reconnects at once when connectivity returns', () => {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('reconnects at once when the app returns to the foreground', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('requests the account when the server closes the socket as unauthorized', () => {
  FakeWebSocket.getLatest().close(UNAUTHORIZED_CLOSE_CODE);

  expect(fetchAccount).toHaveBeenCalledTimes(1);
});
