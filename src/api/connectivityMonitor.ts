import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { setIsOnline, useConnectivityStore } from '@/store/connectivity';

import { sendRequest } from './http';

const HEALTH_PROBE_INTERVAL_MS = 3_000;

/** `sendRequest` records the outcome in the connectivity store, so the result is not needed. */
function probeHealthIfOffline(): void {
  if (!useConnectivityStore.getState().isOnline) {
    sendRequest('get', '/health', {}).catch(() => undefined);
  }
}

/** Keeps the connectivity store and TanStack Query current. Returns the function that stops it. */
export function startConnectivityMonitor(): () => void {
  // Reachability means our own server, so NetInfo must not poll its default third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      setIsOnline(false);
    } else {
      probeHealthIfOffline();
    }
  });
  const probeInterval = setInterval(probeHealthIfOffline, HEALTH_PROBE_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  onlineManager.setEventListener((setOnline) => {
    setOnline(useConnectivityStore.getState().isOnline);
    return useConnectivityStore.subscribe(({ isOnline }) => setOnline(isOnline));
  });

  return () => {
    unsubscribeFromNetwork();
    clearInterval(probeInterval);
    appStateSubscription.remove();
  };
}
