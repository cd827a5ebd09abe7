import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/pagination';
import type { DriverBooking } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAccount } from '@/features/auth/useAccount';
import { useBookings } from '@/features/bookings/queries';
import { LocationNotice } from '@/features/tracking/LocationNotice';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/dates';
import { capitalize } from '@/utils/text';

import { getDaySchedule } from './daySchedule';
import { DriverTripCard } from './DriverTripCard';
import { FeaturedTripCard } from './FeaturedTripCard';
import { useTripsInProgress } from './queries';

export function DriverDashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useAccount().company_name;
  const today = useToday();
  const todayQuery = useBookings<DriverBooking>({ start_date: today, end_date: today });
  const inProgressQuery = useTripsInProgress();
  const { featuredTrips, otherTrips } = getDaySchedule(
    getPagedItems(todayQuery.data),
    inProgressQuery.data ?? [],
  );
  const pendingQuery = [todayQuery, inProgressQuery].find(({ data }) => data === undefined);
  const isDayDone = otherTrips.some(({ status }) => status === 'completed');
  const openBookings = (): void => navigation.navigate('Tabs', { screen: 'Bookings' });

  return (
    <Screen
      variant="tab"
      title={t('trips.today')}
      subtitle={capitalize(formatDate(today, 'weekdayDayMonth'))}
      dataUpdatedAt={todayQuery.dataUpdatedAt}
    >
      <ScrollContent refetch={() => Promise.all([todayQuery.refetch(), inProgressQuery.refetch()])}>
        <LocationNotice />
        {featuredTrips.map((trip) => (
          <FeaturedTripCard key={trip.id} trip={trip} />
        ))}
        {pendingQuery && <QueryFallback query={pendingQuery} skeleton={['summary', 'card']} />}
        {!pendingQuery && featuredTrips.length === 0 && (
          <EmptyState
            icon={isDayDone ? 'checkmark-done-outline' : 'car-sport-outline'}
            tone={isDayDone ? 'success' : 'accent'}
            title={t(isDayDone ? 'trips.allDoneTitle' : 'trips.freeDayTitle')}
            message={t(isDayDone ? 'trips.allDoneMessage' : 'trips.freeDayMessage', { company })}
            action={{ label: t('trips.seeBookings'), variant: 'outlined', onPress: openBookings }}
          />
        )}
        {!pendingQuery && otherTrips.length > 0 && (
          <Section
            title={t(featuredTrips.length > 0 ? 'trips.otherTrips' : 'common.today')}
            action={{ label: t('common.seeAll'), onPress: openBookings }}
          >
            {otherTrips.map((trip) => (
              <DriverTripCard key={trip.id} trip={trip} />
            ))}
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
