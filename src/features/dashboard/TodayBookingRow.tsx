import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { StatusBadge } from '@/features/bookings/StatusBadge';
import { PickupTime } from '@/features/bookings/TripCard';

/** The part of `address` before its first comma. */
function ShortAddress({ address }: { address: string }): ReactElement {
  return (
    <AppText variant="caption" color="textTertiary" numberOfLines={1} style={styles.address}>
      {address.split(',')[0]}
    </AppText>
  );
}

export function TodayBookingRow({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={styles.row}
    >
      <Row wrap gap="md" style={styles.heading}>
        <PickupTime pickupAt={booking.pickup_at} />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {booking.client_name}
        </AppText>
        <StatusBadge status={booking.status} />
      </Row>
      <Row gap="xs">
        <ShortAddress address={booking.pickup_address} />
        <Icon name="arrow-forward" size={12} color="textTertiary" />
        <ShortAddress address={booking.dropoff_address} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: { rowGap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
  address: { flexShrink: 1 },
});
