import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DriverBooking } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { SummarySurface } from '@/components/SummaryCard';
import { statusTones } from '@/features/bookings/StatusBadge';
import { createUseStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { formatDay, formatTime, toCalendarDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { TripRoute } from './TripRoute';

/** The trip in progress, or the next one. */
export function FeaturedTripCard({ trip }: { trip: DriverBooking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isToday = toCalendarDate(trip.pickup_at) === useToday();
  const label = t(trip.status === 'in_progress' ? 'trips.currentTrip' : 'trips.nextTrip');

  return (
    <SummarySurface>
      <Column>
        <Row wrap justify="space-between">
          <AppText role="heading" aria-level={2} variant="label" color="summaryLabel">
            {joinDetails(label, !isToday && formatDay(trip.pickup_at))}
          </AppText>
          <Badge
            isOnSummary
            label={t(`bookings.statuses.${trip.status}`)}
            tone={statusTones[trip.status]}
          />
        </Row>
        <AppText variant="display" color="summaryText">
          {formatTime(trip.pickup_at)}
        </AppText>
        <AppText variant="bodyStrong" color="summaryText" numberOfLines={2}>
          {trip.client_name}
        </AppText>
        <AppText variant="caption" color="summaryLabel">
          {joinDetails(
            trip.code,
            t('trips.passengerCount', { count: trip.passengers }),
            trip.flight_no,
          )}
        </AppText>
      </Column>
      <View style={styles.divider} />
      <TripRoute trip={trip} pickupLabel={t('bookings.fields.pickup')} />
      <Button
        label={t('trips.openTrip')}
        style={styles.button}
        onPress={() => navigation.navigate('Trip', { bookingId: trip.id })}
      />
    </SummarySurface>
  );
}

const useStyles = createUseStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.summaryTrack },
  button: { marginTop: 4 },
}));
