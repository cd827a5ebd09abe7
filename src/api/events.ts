import { getApiUrl } from './http';
import type { RecordType, Schemas } from './types';

export const UNAUTHORIZED_CLOSE_CODE = 4401;
export const READY_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 25 s, so this expires after two missed heartbeats. */
export const HEARTBEAT_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface EventHandlers {
  /** The connection is authenticated. Changes made before this call were not delivered. */
  onReady(): void;
  onChange(recordType: RecordType): void;
  onUnauthorized(): void;
}

export interface EventConnection {
  /** Replaces the socket at once, without waiting for the backoff delay. */
  reconnect(): void;
  close(): void;
}

/** Exponential, with jitter so that phones do not all reconnect together after a server restart. */
function getReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

/** Keeps a WebSocket to `/events` open until `close` is called. */
export function connectToEvents(token: string, handlers: EventHandlers): EventConnection {
  let socket: WebSocket | undefined;
  /** The liveness timeout while `socket` is set, and the backoff delay otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function close(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function scheduleReconnect(): void {
    close();
    timer = setTimeout(reconnect, getReconnectDelay(failureCount));
    failureCount += 1;
  }

  function restartLivenessTimeout(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, timeoutMs);
  }

  function handleMessage(message: Schemas['EventMessage']): void {
    restartLivenessTimeout(HEARTBEAT_TIMEOUT_MS);
    if (message.type === 'ready') {
      failureCount = 0;
      handlers.onReady();
    } else if (message.type === 'change') {
      handlers.onChange(message.record_type);
    }
  }

  function reconnect(): void {
    close();
    const authentication: Schemas['EventsAuthentication'] = { token };
    socket = new WebSocket(`${getApiUrl().replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket?.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        handlers.onUnauthorized();
      }
    };
    restartLivenessTimeout(READY_TIMEOUT_MS);
  }

  reconnect();
  return { reconnect, close };
}
