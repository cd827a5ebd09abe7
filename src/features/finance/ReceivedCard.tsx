import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { FinanceSummary, PaymentMethod } from '@/api/types';
import { FittedAmount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { SegmentBar } from '@/components/SegmentBar';
import { SummaryCard } from '@/components/SummaryCard';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { paymentMethods } from '@/features/payments/paymentSchema';

const MIN_THREE_COLUMN_WIDTH = 360;

const methodColors: Record<PaymentMethod, ColorName> = {
  pix: 'summaryGreen',
  cash: 'summaryViolet',
  card: 'summaryAmber',
  transfer: 'summaryBlue',
  other: 'summaryRose',
};

/** Lists every method, also at zero, so that the card has the same height in every month. */
export function ReceivedCard({ summary }: { summary: FinanceSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width >= MIN_THREE_COLUMN_WIDTH * fontScale ? '33.33%' : '50%';
  const { month, received_cents_by_method: centsByMethod } = summary;

  function openPayments(method?: PaymentMethod): void {
    navigation.navigate('Indicator', { indicator: 'received', month, method });
  }

  return (
    <SummaryCard
      testID="finance-received"
      label={t('finance.indicators.received')}
      cents={summary.received_cents}
      amountColor="summaryGreen"
      onPress={() => openPayments()}
    >
      <SegmentBar
        trackColor="summaryTrack"
        segments={paymentMethods.map((method) => ({
          value: centsByMethod[method],
          color: methodColors[method],
        }))}
      />
      <Row wrap style={styles.methods}>
        {paymentMethods.map((method) => (
          <Touchable
            key={method}
            testID={`finance-received-${method}`}
            style={[styles.method, { width: columnWidth }]}
            onPress={() => openPayments(method)}
          >
            <Row gap="xs">
              <Icon name="ellipse" size={8} color={methodColors[method]} />
              <AppText variant="small" color="summaryLabel" maxFontSizeMultiplier={1.3}>
                {t(`payments.methods.${method}`)}
              </AppText>
            </Row>
            <FittedAmount
              cents={centsByMethod[method]}
              variant="detailStrong"
              color={centsByMethod[method] > 0 ? 'summaryText' : 'summaryLabel'}
            />
          </Touchable>
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel each button's padding, aligning its text with the total above.
  methods: { gap: 0, marginHorizontal: -spacing.xs, marginTop: -spacing.xs, marginBottom: -6 },
  method: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input / 2,
  },
});
