import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startLiveUpdates } from './liveUpdates';

/** Connects once the persisted cache is restored, so that the first `ready` invalidates it too. */
export function useLiveUpdates(token: string): void {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  useEffect(
    () => (isRestoring ? undefined : startLiveUpdates(token, queryClient)),
    [isRestoring, queryClient, token],
  );
}
