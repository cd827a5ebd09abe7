import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, ConnectionError } from '@/api/errors';
import { createPing } from '@/api/pings';
import type { Ping, Session } from '@/api/types';
import { storageKeys } from '@/constants/storageKeys';
import { setIsOnline } from '@/store/connectivity';
import { useSessionStore } from '@/store/session';

import { createPingQueue, MAX_QUEUED_PING_COUNT } from './pingQueue';

jest.mock('@/api/pings');

const TOKEN = 'driver-token';
const createPingMock = jest.mocked(createPing);

function buildPing(id: string): Ping {
  return { id, booking_id: 'booking', lat: -23.5, lng: -46.6, recorded_at: '2027-01-11T13:00:00Z' };
}

function buildApiError(status: number) {
  return new ApiError(status, { code: 'ping_rejected', message: `Status ${status}` });
}

async function createQueueWith(...ids: string[]) {
  const queue = createPingQueue(TOKEN);
  await queue.enqueue(ids.map(buildPing));
  return queue;
}

function getSentIds() {
  return createPingMock.mock.calls.map(([, body]) => body.id);
}

async function readStoredIds() {
  const storedPings = await AsyncStorage.getItem(storageKeys.pingQueue);
  return storedPings && JSON.parse(storedPings).map((ping: Ping) => ping.id);
}

function delayNextResponse() {
  createPingMock.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve(buildPing('response')), 5_000)),
  );
}

async function signOut() {
  useSessionStore.setState({ session: null });
  await AsyncStorage.removeItem(storageKeys.pingQueue);
}

beforeEach(async () => {
  jest.useFakeTimers();
  createPingMock.mockReset();
  await AsyncStorage.clear();
  useSessionStore.setState({ session: { token: TOKEN } as Session });
  setIsOnline(true);
});

afterEach(() => jest.useRealTimers());

it('sends the oldest ping first and empties the queue', async () => {
  const queue = await createQueueWith('first', 'second', 'third');

  await queue.flush();

  expect(getSentIds()).toEqual(['first', 'second', 'third']);
  expect(await readStoredIds()).toEqual([]);
});

it('keeps pings without sending them while offline', async () => {
  const queue = await createQueueWith('first');
  setIsOnline(false);

  await queue.flush();

  expect(getSentIds()).toEqual([]);
  expect(await readStoredIds()).toEqual(['first']);
});

it('drops the oldest ping beyond the limit', async () => {
  const ids = Array.from({ length: MAX_QUEUED_PING_COUNT }, (_, index) => `ping-${index}`);
  const queue = await createQueueWith(...ids);

  await queue.enqueue([buildPing('newest')]);

  expect(await readStoredIds()).toEqual([...ids.slice(1), 'newest']);
});

it('sends the pings that were stored before a restart', async () => {
  await createQueueWith('first', 'second');

  await createPingQueue(TOKEN).flush();

  expect(getSentIds()).toEqual(['first', 'second']);
});

it.each([403, 404, 422])('drops a ping rejected with %i and sends the next', async (status) => {
  const queue = await createQueueWith('rejected', 'next');
  createPingMock.mockRejectedValueOnce(buildApiError(status));

  await queue.flush();

  expect(getSentIds()).toEqual(['rejected', 'next']);
  expect(await readStoredIds()).toEqual([]);
});

it.each([
  buildApiError(401),
  buildApiError(429),
  buildApiError(500),
  new ConnectionError('Timeout'),
])('keeps a ping, and sends none after it, on a failure with $message', async (error) => {
  const queue = await createQueueWith('failed', 'next');
  createPingMock.mockRejectedValueOnce(error);

  await queue.flush();

  expect(getSentIds()).toEqual(['failed']);
  expect(await readStoredIds()).toEqual(['failed', 'next']);
});

it('stores both pings of two concurrent enqueues', async () => {
  const queue = createPingQueue(TOKEN);

  await Promise.all([queue.enqueue([buildPing('first')]), queue.enqueue([buildPing('second')])]);

  expect(await readStoredIds()).toEqual(['first', 'second']);
});

it('sends each ping once when a flush starts during a slow response', async () => {
  const queue = await createQueueWith('slow');
  delayNextResponse();
  void queue.flush();
  await jest.advanceTimersByTimeAsync(1_000);

  await queue.enqueue([buildPing('next')]);
  void queue.flush();
  await jest.runAllTimersAsync();

  expect(getSentIds()).toEqual(['slow', 'next']);
});

it('writes nothing when a response arrives after sign-out', async () => {
  const queue = await createQueueWith('slow', 'next');
  delayNextResponse();
  void queue.flush();
  await jest.advanceTimersByTimeAsync(1_000);

  await signOut();
  await jest.runAllTimersAsync();

  expect(await readStoredIds()).toBeNull();
});

it('writes nothing when sign-out interrupts an enqueue', async () => {
  const queue = await createQueueWith('first');

  await Promise.all([queue.enqueue([buildPing('second')]), signOut()]);

  expect(await readStoredIds()).toBeNull();
});

it('sends nothing with the token of a later session', async () => {
  const queue = await createQueueWith('first');
  useSessionStore.setState({ session: { token: 'later-token' } as Session });

  await queue.flush();

  expect(getSentIds()).toEqual([]);
});
