import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Booking } from '@/api/types';
import { Amount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { SegmentBar } from '@/components/SegmentBar';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { TripCard } from './TripCard';

function BalanceLabel({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  if (booking.status === 'cancelled') {
    return (
      <AppText variant="captionStrong" color="textTertiary">
        {t('bookings.balance.nothingToCollect')}
      </AppText>
    );
  }
  const isPaid = booking.payment_status === 'paid';
  return (
    <AppText variant="captionStrong" color={isPaid ? 'success' : 'warning'}>
      {isPaid
        ? t('payments.statuses.paid')
        : t('bookings.balance.amountDue', { amount: formatMoney(booking.balance_due_cents) })}
    </AppText>
  );
}

/** The operator's card of a booking, which opens its detail. */
export function BookingCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TripCard
      booking={booking}
      subtitle={joinDetails(booking.code, booking.driver_name ?? t('bookings.noDriver'))}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      <Row wrap gap="md" style={styles.money}>
        <Amount cents={booking.price_cents} />
        <View style={styles.bar}>
          <SegmentBar
            segments={[{ value: booking.paid_cents, color: 'incomeBar' }]}
            total={booking.price_cents}
          />
        </View>
        <BalanceLabel booking={booking} />
      </Row>
    </TripCard>
  );
}

const styles = StyleSheet.create({
  money: { rowGap: 0 },
  bar: { flexGrow: 1, flexBasis: 24 },
});
