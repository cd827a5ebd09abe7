import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchLatestPing } from '@/api/pings';
import { queryRoots } from '@/api/queryKeys';
import type { Booking, Ping } from '@/api/types';

const POLL_INTERVAL_MS = 30_000;

/** The data is null while the booking has no ping. */
export function useLatestPing({ id, status }: Booking): UseQueryResult<Ping | null> {
  return useQuery({
    queryKey: [queryRoots.pings, id],
    queryFn: () => fetchLatestPing(id),
    refetchInterval: status === 'in_progress' && POLL_INTERVAL_MS,
  });
}
