import { useState } from 'react';

import { useIsOnline } from '@/store/connectivity';

export interface Refresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** Pull-to-refresh props. The indicator shows for a pull only, never for a background refetch. */
export function useRefresh(refetch: (() => Promise<unknown>) | undefined): Refresh {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOnline = useIsOnline();

  async function onRefresh(): Promise<void> {
    setIsRefetching(true);
    await refetch?.();
    setIsRefetching(false);
  }

  // A refetch stays paused while offline, and the offline banner reports that instead.
  return { refreshing: isRefetching && isOnline, onRefresh };
}
