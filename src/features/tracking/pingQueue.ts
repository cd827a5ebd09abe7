import AsyncStorage from '@react-native-async-storage/async-storage';

import { hasErrorStatus } from '@/api/errors';
import { createPing } from '@/api/pings';
import type { Ping } from '@/api/types';
import { storageKeys } from '@/constants/storageKeys';
import { useConnectivityStore } from '@/store/connectivity';
import { getSessionToken } from '@/store/session';

export const MAX_QUEUED_PING_COUNT = 500;

/** The statuses with which the server refuses a ping permanently. */
const REJECTION_STATUSES = [403, 404, 422];

export interface PingQueue {
  /** Stores `pings` after the queued ones, dropping the oldest beyond the limit. */
  enqueue(pings: Ping[]): Promise<void>;
  /** Sends the queued pings in order, up to the first that must be retried. Never rejects. */
  flush(): Promise<void>;
}

type Task = () => Promise<void>;

/** Returns a function that runs each task after the previous one has settled. */
function createMutex(): (task: Task) => Promise<void> {
  let previousTask = Promise.resolve();
  return (task) => (previousTask = previousTask.then(task, task));
}

async function readPings(): Promise<Ping[]> {
  return JSON.parse((await AsyncStorage.getItem(storageKeys.pingQueue)) ?? '[]');
}

async function deliverPing({ booking_id: bookingId, ...body }: Ping): Promise<void> {
  try {
    await createPing(bookingId, body);
  } catch (error) {
    if (!hasErrorStatus(error, ...REJECTION_STATUSES)) {
      throw error;
    }
  }
}

/**
 * The queue of the session with `token`. Sign-out erases its storage key, so it keeps no ping in
 * memory, and it neither writes nor sends once that session has ended.
 */
export function createPingQueue(token: string | undefined): PingQueue {
  const runUpdate = createMutex();
  const runFlush = createMutex();

  function updatePings(update: (pings: Ping[]) => Ping[]): Promise<void> {
    return runUpdate(async () => {
      const pings = update(await readPings());
      if (getSessionToken() === token) {
        await AsyncStorage.setItem(storageKeys.pingQueue, JSON.stringify(pings));
      }
    });
  }

  async function deliverQueuedPings(): Promise<void> {
    while (useConnectivityStore.getState().isOnline) {
      const [oldestPing] = await readPings();
      if (!oldestPing || getSessionToken() !== token) {
        return;
      }
      await deliverPing(oldestPing);
      await updatePings((pings) => pings.filter(({ id }) => id !== oldestPing.id));
    }
  }

  return {
    enqueue: (newPings) =>
      updatePings((pings) => [...pings, ...newPings].slice(-MAX_QUEUED_PING_COUNT)),
    // After a failure the ping is still first in the queue, where the next flush finds it.
    flush: () => runFlush(deliverQueuedPings).catch(() => undefined),
  };
}
