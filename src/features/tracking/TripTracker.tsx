import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useAccount } from '@/features/auth/useAccount';
import { useTripsInProgress } from '@/features/trips/queries';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import type { Coordinates } from '@/services/types';
import { useIsOnline } from '@/store/connectivity';
import { getSessionToken } from '@/store/session';

import { PING_INTERVAL_MS, startLocationSampler } from './locationSampler';
import { createPingQueue, type PingQueue } from './pingQueue';

function ActiveTracker({ bookingIds, queue }: { bookingIds: string[]; queue: PingQueue }): null {
  const { location } = useDeviceServices();
  // The hook ignores a failed activation. The option makes it ignore the deactivation after one.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const recordPosition = useEffectEvent(async ({ lat, lng }: Coordinates) => {
    const sample = { lat, lng, recorded_at: new Date().toISOString() };
    await queue.enqueue(bookingIds.map((id) => ({ ...sample, id: randomUUID(), booking_id: id })));
    void queue.flush();
  });
  useEffect(
    () => startLocationSampler(location, (position) => recordPosition(position)),
    [location],
  );

  return null;
}

/** Shares the driver's position while tracking is on and a trip is in progress. */
export function TripTracker(): ReactElement | null {
  const isTrackingEnabled = useAccount().tracking_enabled;
  const bookingIds = useTripsInProgress().data?.map(({ id }) => id) ?? [];
  const isOnline = useIsOnline();
  const [queue] = useState(() => createPingQueue(getSessionToken()));

  // The queue can outlast its trip, so it is flushed and retried even while nothing is tracked.
  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    void queue.flush();
    const interval = setInterval(queue.flush, PING_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOnline, queue]);

  if (!isTrackingEnabled || bookingIds.length === 0) {
    return null;
  }
  // The key restarts the sampler, so a second trip also gets a ping as soon as it starts.
  return <ActiveTracker key={bookingIds.join()} bookingIds={bookingIds} queue={queue} />;
}
