import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/api/types';
import { Amount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

interface AllocationRowProps {
  booking: Booking;
  cents: number;
  onToggle(): void;
  onAdjust(): void;
}

export function AllocationRow({
  booking: { code, pickup_at: pickupAt, balance_due_cents: balanceCents },
  cents,
  onToggle,
  onAdjust,
}: AllocationRowProps): ReactElement {
  const { t } = useTranslation();
  const isIncluded = cents > 0;
  return (
    <Row wrap justify="flex-end" style={styles.row} testID={`allocation-${code}`}>
      <Column style={styles.checkbox}>
        <ListRow
          role="checkbox"
          aria-checked={isIncluded}
          leading={
            <Icon
              size={24}
              name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'}
              color={isIncluded ? 'accent' : 'textTertiary'}
            />
          }
          title={code}
          subtitle={joinDetails(
            formatShortDate(pickupAt),
            t('bookings.balance.amountDue', { amount: formatMoney(balanceCents) }),
          )}
          hasChevron={false}
          onPress={onToggle}
        />
      </Column>
      {isIncluded && (
        <Touchable
          aria-label={t('payments.batch.adjust', { code, amount: formatMoney(cents) })}
          onPress={onAdjust}
          style={styles.amount}
        >
          <Row gap="xs">
            <Icon name="create-outline" size={14} color="textTertiary" />
            <Amount cents={cents} color="success" />
          </Row>
          <AppText variant="caption" color="textTertiary">
            {cents === balanceCents
              ? t('payments.batch.paidInFull')
              : t('payments.batch.left', { amount: formatMoney(balanceCents - cents) })}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  checkbox: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  amount: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
  },
});
