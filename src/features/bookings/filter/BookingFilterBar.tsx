import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingStatus } from '@/api/types';
import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { formatShortDate } from '@/utils/dates';

import { statusTones } from '../StatusBadge';
import { CustomPeriodForm } from './CustomPeriodForm';
import { presetPeriods, type BookingFilterState } from './useBookingFilter';

const statuses = Object.keys(statusTones) as BookingStatus[];

export function BookingFilterBar({
  period,
  setPeriod,
  setStatus,
  filter,
}: BookingFilterState): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = typeof period === 'object';

  return (
    <>
      <SegmentedControl<(typeof presetPeriods)[number] | 'custom'>
        accessibilityLabel={t('bookings.filter.period')}
        options={[...presetPeriods, 'custom' as const].map((value) => ({
          value,
          label: t(`bookings.filter.periods.${value}`),
        }))}
        value={isCustom ? 'custom' : period}
        onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : setPeriod(value))}
      />
      {isCustom && (
        <Notice
          tone="accent"
          icon="calendar-outline"
          title={`${formatShortDate(period.start_date)} – ${formatShortDate(period.end_date)}`}
        >
          <Button
            variant="text"
            label={t('bookings.filter.change')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Notice>
      )}
      <FilterChips
        accessibilityLabel={t('bookings.filter.status')}
        options={[
          { value: undefined, label: t('common.all') },
          ...statuses.map((value) => ({ value, label: t(`bookings.statuses.${value}`) })),
        ]}
        value={filter.status}
        onChange={setStatus}
      />
      {isSheetOpen && (
        <Sheet title={t('bookings.filter.customTitle')} onDismiss={() => setIsSheetOpen(false)}>
          <CustomPeriodForm
            initialRange={filter}
            onApply={(range) => {
              setPeriod(range);
              setIsSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
