import { AppState, type AppStateStatus } from 'react-native';

import type { Coordinates, LocationService } from '@/services/types';

import { useLocationStatusStore, type LocationStatus } from './locationStatus';

export const PING_INTERVAL_MS = 30_000;

/**
 * Reads the position now, on each return to the foreground and every `PING_INTERVAL_MS` while
 * there, and publishes the outcome as the location status. Returns the function that stops it.
 */
export function startLocationSampler(
  location: LocationService,
  recordPosition: (position: Coordinates) => Promise<void>,
): () => void {
  let interval: ReturnType<typeof setInterval> | undefined;
  let hasPrompted = false;
  let isSampling = false;
  let isStopped = false;

  function setStatus(status: LocationStatus): void {
    if (!isStopped) {
      useLocationStatusStore.setState({ status });
    }
  }

  /** Prompts once only: closing the prompt is itself a return to the foreground. */
  function checkPermission(): Promise<boolean> {
    if (hasPrompted) {
      return location.hasPermission();
    }
    hasPrompted = true;
    return location.requestPermission();
  }

  async function readAndRecordPosition(): Promise<LocationStatus> {
    if (!(await checkPermission())) {
      return 'denied';
    }
    if (useLocationStatusStore.getState().status === 'denied') {
      setStatus('locating');
    }
    const position = await location.getCurrentPosition();
    if (!isStopped) {
      await recordPosition(position);
    }
    return 'sharing';
  }

  async function samplePosition(): Promise<void> {
    if (!isSampling) {
      isSampling = true;
      setStatus(await readAndRecordPosition().catch((): LocationStatus => 'unavailable'));
      isSampling = false;
    }
  }

  function handleAppState(state: AppStateStatus): void {
    // iOS is `inactive` under a system dialog or a call banner, with the app still on screen.
    if (state === 'inactive') {
      return;
    }
    clearInterval(interval);
    if (state !== 'background') {
      interval = setInterval(samplePosition, PING_INTERVAL_MS);
      void samplePosition();
    }
  }

  setStatus('locating');
  handleAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', handleAppState);

  return () => {
    isStopped = true;
    clearInterval(interval);
    subscription.remove();
    useLocationStatusStore.setState({ status: null });
  };
}
