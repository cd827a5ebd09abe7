import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking, DriverBooking } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';
import { formatTime } from '@/utils/dates';

import { RouteLine } from './RouteLine';
import { StatusBadge } from './StatusBadge';

export function PickupTime({ pickupAt }: { pickupAt: string }): ReactElement {
  return (
    <AppText variant="subheading" style={styles.time}>
      {formatTime(pickupAt)}
    </AppText>
  );
}

interface TripCardProps {
  booking: Booking | DriverBooking;
  subtitle: string;
  onPress(): void;
  children?: ReactNode;
}

/** The part of a booking's card that both roles see. */
export function TripCard({ booking, subtitle, onPress, children }: TripCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <PickupTime pickupAt={booking.pickup_at} />
        <Row fill wrap style={styles.heading}>
          <Column style={styles.names}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {booking.client_name}
            </AppText>
            <AppText variant="caption" color="textTertiary" numberOfLines={1}>
              {subtitle}
            </AppText>
          </Column>
          <StatusBadge status={booking.status} />
        </Row>
      </Row>
      <RouteLine booking={booking} numberOfLines={1} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  time: { minWidth: 48, fontVariant: ['tabular-nums'] },
  heading: { rowGap: spacing.xs },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
