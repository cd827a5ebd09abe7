import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { startConnectivityMonitor } from '@/api/connectivityMonitor';
import { configureHttpClient } from '@/api/http';
import { fontAssets } from '@/constants/fonts';
import { expireSession, restoreSession } from '@/features/auth/sessionLifecycle';
import { restorePendingPayments } from '@/features/payments/pending/pendingPaymentStore';
import type { DeviceServices } from '@/services/types';
import { usePreferencesStore } from '@/store/preferences';

/** Loads the fonts and the stored state, and starts networking. True once the app can render. */
export function useStartup(services: DeviceServices, apiUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    configureHttpClient(apiUrl, () => void expireSession(services));
    // An unreadable store leaves its state empty instead of holding the splash screen.
    void Promise.allSettled([
      usePreferencesStore.persist.rehydrate(),
      restorePendingPayments(),
      restoreSession(services),
    ]).then(() => setIsRestored(true));
    return startConnectivityMonitor();
  }, [services, apiUrl]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
