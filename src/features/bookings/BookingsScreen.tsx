import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';

import { BookingCard } from './BookingCard';
import { BookingList } from './BookingList';
import { BookingFilterBar } from './filter/BookingFilterBar';
import { useBookingFilter } from './filter/useBookingFilter';
import { NoBookings } from './NoBookings';
import { useBookings } from './queries';

export function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filterState = useBookingFilter();
  const query = useBookings(filterState.filter);

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Bookings')}
      dataUpdatedAt={query.dataUpdatedAt}
      toolbar={<BookingFilterBar {...filterState} />}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('bookings.new')}
          onPress={() => navigation.navigate('NewBooking')}
        />
      }
    >
      <BookingList
        // A new filter starts at the top of its list.
        key={JSON.stringify(filterState.filter)}
        query={query}
        renderItem={(booking) => <BookingCard booking={booking} />}
        empty={<NoBookings title={t('bookings.emptyTitle')} message={t('bookings.emptyMessage')} />}
      />
    </Screen>
  );
}
