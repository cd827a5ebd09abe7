import { useState } from 'react';

import type { BookingFilter } from '@/api/bookings';
import type { BookingStatus } from '@/api/types';
import { useToday } from '@/hooks/useToday';
import { getMonthRange, getWeekRange, type DateRange } from '@/utils/dates';

export const presetPeriods = ['today', 'week', 'month'] as const;

/** A preset follows the calendar; a `DateRange` is a custom period. */
type Period = (typeof presetPeriods)[number] | DateRange;

function getPeriodRange(period: Period, today: string): DateRange {
  switch (period) {
    case 'today':
      return { start_date: today, end_date: today };
    case 'week':
      return getWeekRange(today);
    case 'month':
      return getMonthRange(today);
    default:
      return period;
  }
}

export interface BookingFilterState {
  period: Period;
  setPeriod(period: Period): void;
  setStatus(status: BookingStatus | undefined): void;
  filter: DateRange & { status?: BookingStatus } & BookingFilter;
}

export function useBookingFilter(): BookingFilterState {
  const today = useToday();
  const [period, setPeriod] = useState<Period>('today');
  const [status, setStatus] = useState<BookingStatus>();
  return { period, setPeriod, setStatus, filter: { ...getPeriodRange(period, today), status } };
}
