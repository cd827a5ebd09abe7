import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '@/utils/dates';

const CLOCK_CHECK_INTERVAL_MS = 30_000;

export function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** The device's calendar date. It advances when the app stays open past midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
