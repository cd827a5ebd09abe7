import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import type { Schemas } from '@/api/types';
import { typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { createAxis, SECTION_COUNT } from './axis';

export const AXIS_WIDTH = 34;
export const PLOT_HEIGHT = 112;
/** Room for the upper half of the highest axis label. */
export const PLOT_TOP_MARGIN = 10;

const BAR_GAP = 3;
const BAR_RADIUS = 4;
const BAR_TO_COLUMN_RATIO = 0.28;
/** Keeps a small amount visible beside a large one. */
const MIN_BAR_FRACTION = 0.02;

interface MonthlyBarsProps {
  totals: Schemas['MonthlyTotal'][];
  /** The width of the bars' area, which excludes the axis labels. */
  plotWidth: number;
}

/** Draws each month's two bars centred in an equal share of `plotWidth`. */
export function MonthlyBars({ totals, plotWidth }: MonthlyBarsProps): ReactElement {
  const { colors } = useTheme();
  const axis = createAxis(totals.flatMap((total) => [total.received_cents, total.expenses_cents]));
  const columnWidth = plotWidth / totals.length;
  const barWidth = Math.round(columnWidth * BAR_TO_COLUMN_RATIO);
  const monthGap = columnWidth - 2 * barWidth - BAR_GAP;

  function getBarValue(cents: number): number {
    return cents > 0 ? Math.max(cents, axis.maxCents * MIN_BAR_FRACTION) : 0;
  }

  return (
    <BarChart
      data={totals.flatMap((total) => [
        {
          value: getBarValue(total.received_cents),
          frontColor: colors.incomeBar,
          spacing: BAR_GAP,
        },
        {
          value: getBarValue(total.expenses_cents),
          frontColor: colors.expenseBar,
          spacing: monthGap,
        },
      ])}
      width={plotWidth - monthGap}
      height={PLOT_HEIGHT}
      barWidth={barWidth}
      barBorderTopLeftRadius={BAR_RADIUS}
      barBorderTopRightRadius={BAR_RADIUS}
      // The library applies `initialSpacing` in two nested views, so the axis is widened instead.
      initialSpacing={0}
      endSpacing={0}
      maxValue={axis.maxCents}
      noOfSections={SECTION_COUNT}
      yAxisLabelTexts={axis.labels}
      yAxisLabelWidth={AXIS_WIDTH + monthGap / 2}
      yAxisExtraHeight={PLOT_TOP_MARGIN}
      yAxisThickness={0}
      yAxisTextStyle={{ ...typography.tiny, color: colors.textTertiary }}
      xAxisColor={colors.border}
      xAxisLabelsHeight={0}
      rulesColor={colors.border}
      allowFontScaling={false}
      disablePress
      disableScroll
    />
  );
}
