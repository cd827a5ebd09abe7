import { useState } from 'react';

import { useToday } from '@/hooks/useToday';
import { toMonth } from '@/utils/dates';

export interface MonthSelection {
  month: string;
  currentMonth: string;
  /** The last of the chart's six months. */
  chartEndMonth: string;
  /** Selects `month` and makes it the last month of the chart. */
  selectMonth(month: string): void;
  /** Selects `month` without shifting the chart, so the pressed bars stay in position. */
  selectChartMonth(month: string): void;
}

/** Follows the calendar while the current month is selected. */
export function useMonthSelection(): MonthSelection {
  const currentMonth = toMonth(useToday());
  const [selection, setSelection] = useState<{ month: string; chartEndMonth: string } | null>(null);
  const { month, chartEndMonth } = selection ?? {
    month: currentMonth,
    chartEndMonth: currentMonth,
  };

  function updateSelection(newMonth: string, newChartEndMonth: string): void {
    const isCurrent = newMonth === currentMonth && newChartEndMonth === currentMonth;
    setSelection(isCurrent ? null : { month: newMonth, chartEndMonth: newChartEndMonth });
  }

  return {
    month,
    currentMonth,
    chartEndMonth,
    selectMonth: (newMonth) => updateSelection(newMonth, newMonth),
    selectChartMonth: (newMonth) => updateSelection(newMonth, chartEndMonth),
  };
}
