import { FakeWebSocket } from '@/testing/FakeWebSocket';

import { connectToEvents, HEARTBEAT_TIMEOUT_MS, READY_TIMEOUT_MS } from './events';
import { configureHttpClient } from './http';

function connect() {
  const handlers = { onReady: jest.fn(), onChange: jest.fn(), onUnauthorized: jest.fn() };
  const connection = connectToEvents('session-token', handlers);
  return { connection, handlers, socket: FakeWebSocket.getLatest() };
}

/** Closes the current socket and returns the time until the next one is created. */
function measureReconnectDelay() {
  const closedAt = Date.now();
  FakeWebSocket.getLatest().close();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  FakeWebSocket.install();
  configureHttpClient('https://api.example.com', jest.fn());
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('sends the token in the first message and not in the URL', () => {
  const { socket } = connect();

  socket.onopen?.();

  expect(socket.url).toBe('wss://api.example.com/events');
  expect(socket.sentMessages).toEqual([{ token: 'session-token' }]);
});

it('doubles the reconnection delay up to 30 s', () => {
  connect();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('resets the reconnection delay once a connection is ready', () => {
  connect();
  measureReconnectDelay();
  measureReconnectDelay();

  FakeWebSocket.getLatest().receiveMessage({ type: 'ready' });

  expect(measureReconnectDelay()).toBe(1_000);
});

it('replaces a socket that never becomes ready', () => {
  const { socket } = connect();

  jest.advanceTimersByTime(READY_TIMEOUT_MS + 1_000);

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('replaces a socket that misses its heartbeats', () => {
  const { socket } = connect();
  socket.receiveMessage({ type: 'ready' });

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + 1_000);

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('keeps a socket that receives its heartbeats', () => {
  const { socket } = connect();
  socket.receiveMessage({ type: 'ready' });

  for (let heartbeatCount = 0; heartbeatCount < 10; heartbeatCount += 1) {
    jest.advanceTimersByTime(25_000);
    socket.receiveMessage({ type: 'heartbeat' });
  }

  expect(socket.isClosed).toBe(false);
});

it.each([
  [4401, 1],
  [1006, 0],
])('reports close code %i as unauthorized %i times', (code, expectedCount) => {
  const { socket, handlers } = connect();

  socket.close(code);

  expect(handlers.onUnauthorized).toHaveBeenCalledTimes(expectedCount);
});

it('cancels the pending reconnection when it reconnects at once', () => {
  const { socket, connection } = connect();
  socket.close();

  connection.reconnect();
  jest.advanceTimersByTime(5_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('does not reconnect after it is closed', () => {
  const { socket, connection } = connect();

  connection.close();
  jest.advanceTimersByTime(2 * HEARTBEAT_TIMEOUT_MS);

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(1);
});
