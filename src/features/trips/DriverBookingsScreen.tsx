import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverBooking } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { BookingList } from '@/features/bookings/BookingList';
import { BookingFilterBar } from '@/features/bookings/filter/BookingFilterBar';
import { useBookingFilter } from '@/features/bookings/filter/useBookingFilter';
import { useBookings } from '@/features/bookings/queries';

import { DriverTripCard } from './DriverTripCard';

export function DriverBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const filterState = useBookingFilter();
  const query = useBookings<DriverBooking>(filterState.filter);

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Bookings')}
      dataUpdatedAt={query.dataUpdatedAt}
      toolbar={<BookingFilterBar {...filterState} />}
    >
      <BookingList
        // A new filter starts at the top of its list.
        key={JSON.stringify(filterState.filter)}
        query={query}
        renderItem={(trip) => <DriverTripCard trip={trip} />}
        empty={
          <EmptyState
            icon="car-sport-outline"
            title={t('trips.emptyTitle')}
            message={t('trips.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
