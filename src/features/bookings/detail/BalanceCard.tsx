import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking, PaymentStatus } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Layout';
import { SegmentBar } from '@/components/SegmentBar';
import { SummaryCard } from '@/components/SummaryCard';
import type { Tone } from '@/constants/theme';
import { formatMoney } from '@/utils/money';

const paymentStatusTones: Record<PaymentStatus, Tone> = {
  unpaid: 'warning',
  partly_paid: 'warning',
  paid: 'success',
};

export function BalanceCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { payment_status: paymentStatus } = booking;
  return (
    <SummaryCard
      testID="balance-due"
      label={t('bookings.balance.due')}
      cents={booking.balance_due_cents}
      badge={
        booking.status === 'cancelled' ? (
          <Badge isOnSummary tone="neutral" label={t('bookings.balance.nothingToCollect')} />
        ) : (
          <Badge
            isOnSummary
            tone={paymentStatusTones[paymentStatus]}
            label={t(`payments.statuses.${paymentStatus}`)}
          />
        )
      }
    >
      <SegmentBar
        segments={[{ value: booking.paid_cents, color: 'summaryGreen' }]}
        total={booking.price_cents}
        trackColor="summaryTrack"
      />
      <Row wrap justify="space-between" style={styles.figures}>
        <AppText variant="caption" color="summaryLabel">
          {t('bookings.balance.paid', { amount: formatMoney(booking.paid_cents) })}
        </AppText>
        <AppText variant="caption" color="summaryLabel">
          {t('bookings.balance.price', { amount: formatMoney(booking.price_cents) })}
        </AppText>
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ figures: { rowGap: 0 } });
