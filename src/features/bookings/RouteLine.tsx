import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Booking } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { createUseStyles } from '@/hooks/useTheme';

interface RouteLineProps {
  booking: Pick<Booking, 'pickup_address' | 'dropoff_address'>;
  numberOfLines?: number;
}

export function RouteLine({ booking, numberOfLines }: RouteLineProps): ReactElement {
  const styles = useStyles();
  return (
    <Column>
      <Row align="stretch" gap="md">
        <View style={styles.rail}>
          <View style={styles.dot} />
          <View style={styles.connector} />
        </View>
        <AppText variant="detail" numberOfLines={numberOfLines} style={styles.address}>
          {booking.pickup_address}
        </AppText>
      </Row>
      <Row align="stretch" gap="md">
        <View style={styles.rail}>
          <View style={[styles.dot, styles.filledDot]} />
        </View>
        <AppText variant="detail" numberOfLines={numberOfLines} style={styles.address}>
          {booking.dropoff_address}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createUseStyles((colors) => ({
  rail: { alignItems: 'center', paddingTop: 8 },
  dot: { width: 9, height: 9, borderRadius: 5, borderWidth: 2, borderColor: colors.primary },
  filledDot: { backgroundColor: colors.primary },
  connector: {
    flex: 1,
    width: 1,
    marginTop: 2,
    marginBottom: -6,
    backgroundColor: colors.textTertiary,
    opacity: 0.4,
  },
  address: { flex: 1, paddingVertical: 2 },
}));
