import { getTimeZone } from '@/utils/dates';

import { sendRequest } from './http';
import type { Dashboard } from './types';

export function fetchDashboard(date: string): Promise<Dashboard> {
  return sendRequest('get', '/dashboard', { query: { date, time_zone: getTimeZone() } });
}
