import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchDashboard } from '@/api/dashboard';
import { queryRoots } from '@/api/queryKeys';
import type { Dashboard } from '@/api/types';
import { getToday } from '@/utils/dates';

/** A dashboard with the date that it describes, which is an earlier one when it is read offline. */
export type DatedDashboard = Dashboard & { date: string };

// The key has no date, so that the last dashboard still opens from the cache on a later day.
export const dashboardKey = [queryRoots.finance, 'dashboard'] as const;

async function fetchTodayDashboard(): Promise<DatedDashboard> {
  const date = getToday();
  return { ...(await fetchDashboard(date)), date };
}

export function useDashboard(today: string): UseQueryResult<DatedDashboard> {
  const query = useQuery({ queryKey: dashboardKey, queryFn: fetchTodayDashboard });
  const { data, refetch } = query;
  const isOutdated = data !== undefined && data.date !== today;

  useEffect(() => {
    if (isOutdated) {
      void refetch({ cancelRefetch: false });
    }
  }, [isOutdated, refetch]);

  return query;
}
