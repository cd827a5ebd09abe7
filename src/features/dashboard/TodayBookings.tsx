import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { NoBookings } from '@/features/bookings/NoBookings';
import { formatShortDate } from '@/utils/dates';

import type { DatedDashboard } from './queries';
import { TodayBookingRow } from './TodayBookingRow';

interface TodayBookingsProps {
  dashboard: DatedDashboard;
  /** False for a dashboard cached on an earlier day, whose bookings are not today's. */
  isCurrent: boolean;
}

export function TodayBookings({ dashboard, isCurrent }: TodayBookingsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = dashboard.today_booking_count;
  const title = isCurrent
    ? t('dashboard.bookingsToday', { count })
    : t('dashboard.bookingsOn', { date: formatShortDate(dashboard.date) });
  const emptyKey = dashboard.has_bookings ? 'freeDay' : 'firstBooking';
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Bookings' }),
  };

  return (
    <Section title={title} action={dashboard.has_bookings ? seeAll : undefined}>
      {count === 0 ? (
        <NoBookings
          title={t(`dashboard.${emptyKey}Title`)}
          message={t(`dashboard.${emptyKey}Message`)}
        />
      ) : (
        <RowGroup>
          {dashboard.today_bookings.map((booking) => (
            <TodayBookingRow key={booking.id} booking={booking} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
