import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FinanceSummary } from '@/api/types';
import { FittedAmount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { radii, spacing, type ColorName } from '@/constants/theme';
import type { Indicator } from '@/navigation/types';
import { formatInteger } from '@/utils/money';

const NO_VALUE = '—';

interface IndicatorCardProps {
  name: Indicator | 'averageTicket';
  onPress?(): void;
  children: ReactNode;
}

function IndicatorCard({ name, onPress, children }: IndicatorCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID={`finance-${name}`} style={[styles.card, styles.half]} onPress={onPress}>
      <Row gap="xs" justify="space-between">
        <AppText variant="caption" color="textTertiary" style={styles.label}>
          {t(`finance.indicators.${name}`)}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={14} color="textTertiary" />}
      </Row>
      {children}
    </Card>
  );
}

function getNetColor(cents: number): ColorName {
  if (cents === 0) {
    return 'text';
  }
  return cents > 0 ? 'success' : 'error';
}

export function IndicatorCards({ summary }: { summary: FinanceSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openIndicator(indicator: Indicator): void {
    navigation.navigate('Indicator', { indicator, month: summary.month });
  }

  return (
    <Column gap="sm">
      <Row align="stretch">
        <IndicatorCard name="receivable" onPress={() => openIndicator('receivable')}>
          <FittedAmount cents={summary.receivable_cents} />
        </IndicatorCard>
        <IndicatorCard name="expenses" onPress={() => openIndicator('expenses')}>
          <FittedAmount cents={summary.expenses_cents} />
        </IndicatorCard>
      </Row>
      <Row align="stretch">
        <IndicatorCard name="completedBookings" onPress={() => openIndicator('completedBookings')}>
          <AppText variant="heading">{formatInteger(summary.completed_booking_count)}</AppText>
        </IndicatorCard>
        <IndicatorCard name="averageTicket">
          {summary.average_ticket_cents === null ? (
            <AppText variant="heading">{NO_VALUE}</AppText>
          ) : (
            <FittedAmount cents={summary.average_ticket_cents} />
          )}
        </IndicatorCard>
      </Row>
      <Card testID="finance-net" style={[styles.card, styles.net]}>
        <AppText variant="caption" color="textTertiary">
          {t('finance.indicators.net')}
        </AppText>
        <Column fill>
          <FittedAmount
            cents={summary.net_cents}
            color={getNetColor(summary.net_cents)}
            align="right"
          />
        </Column>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, borderRadius: radii.button },
  half: { flex: 1, gap: 2, paddingRight: spacing.md, justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  net: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
});
