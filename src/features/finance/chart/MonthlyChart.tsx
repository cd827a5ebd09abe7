import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { radii, spacing, type ColorName } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { capitalize } from '@/utils/text';

import { formatMonthTitle } from '../formatMonthTitle';
import { AXIS_WIDTH, MonthlyBars, PLOT_HEIGHT, PLOT_TOP_MARGIN } from './MonthlyBars';

const MONTH_LABEL_HEIGHT = 30;

interface MonthlyChartProps {
  totals: Schemas['MonthlyTotal'][];
  selectedMonth: string;
  onSelectMonth(month: string): void;
}

function LegendItem({ label, color }: { label: string; color: ColorName }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name="ellipse" size={8} color={color} />
      <AppText variant="small" color="textTertiary">
        {label}
      </AppText>
    </Row>
  );
}

/**
 * The library's bars have no accessibility props and are too narrow to press, so they are drawn
 * over one radio button per month, which carries the month's label and figures.
 */
export function MonthlyChart({
  totals,
  selectedMonth,
  onSelectMonth,
}: MonthlyChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(0);
  const isEmpty = totals.every((total) => total.received_cents === 0 && total.expenses_cents === 0);

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.header}>
        <AppText role="heading" aria-level={2} variant="subheading">
          {t('finance.chart.title')}
        </AppText>
        <Row aria-hidden gap="md">
          <LegendItem label={t('finance.chart.income')} color="incomeBar" />
          <LegendItem label={t('finance.indicators.expenses')} color="expenseBar" />
        </Row>
      </Row>
      <View style={styles.chart}>
        <View
          role="radiogroup"
          aria-label={t('finance.chart.title')}
          style={[styles.months, !isEmpty && styles.besideAxis]}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          {totals.map(({ month, received_cents, expenses_cents }) => {
            const isSelected = month === selectedMonth;
            return (
              <Touchable
                key={month}
                role="radio"
                aria-checked={isSelected}
                aria-label={t('finance.chart.monthLabel', {
                  month: formatMonthTitle(month),
                  income: formatMoney(received_cents),
                  expenses: formatMoney(expenses_cents),
                })}
                style={[styles.month, isSelected && !isEmpty && styles.selectedMonth]}
                onPress={() => onSelectMonth(month)}
              >
                <AppText
                  variant={isSelected ? 'smallStrong' : 'small'}
                  color={isSelected ? 'text' : 'textTertiary'}
                  maxFontSizeMultiplier={1.3}
                >
                  {capitalize(formatDate(month, 'shortMonth'))}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        {isEmpty ? (
          <Column gap="sm" align="center" justify="center" style={[styles.plot, styles.emptyPlot]}>
            <IconTile icon="bar-chart-outline" tone="success" />
            <AppText
              variant="caption"
              color="textTertiary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t('finance.chart.empty')}
            </AppText>
          </Column>
        ) : (
          <View aria-hidden style={styles.plot}>
            {plotWidth > 0 && <MonthlyBars totals={totals} plotWidth={plotWidth} />}
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { rowGap: 0, paddingHorizontal: spacing.xs },
  chart: { height: PLOT_TOP_MARGIN + PLOT_HEIGHT + MONTH_LABEL_HEIGHT },
  months: { flex: 1, flexDirection: 'row' },
  besideAxis: { marginLeft: AXIS_WIDTH },
  month: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
    borderRadius: radii.input,
  },
  selectedMonth: { backgroundColor: colors.mutedSurface },
  plot: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  emptyPlot: { bottom: MONTH_LABEL_HEIGHT, borderBottomWidth: 1, borderColor: colors.border },
}));
