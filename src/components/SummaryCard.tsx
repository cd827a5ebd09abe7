import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { FittedAmount } from './Amount';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

/** The dark gradient card. Text on it uses the `summary…` colours. */
export function SummarySurface({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.summaryStart, colors.summaryEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.surface, { backgroundColor: colors.summaryEnd }]}
    >
      {children}
    </LinearGradient>
  );
}

interface SummaryCardProps {
  label: string;
  cents: number;
  amountColor?: ColorName;
  /** Shown at the end of the label's line. */
  badge?: ReactNode;
  /** Makes the label and the amount a button. */
  onPress?(): void;
  testID?: string;
  children?: ReactNode;
}

export function SummaryCard({
  label,
  cents,
  amountColor = 'summaryText',
  badge,
  onPress,
  testID,
  children,
}: SummaryCardProps): ReactElement {
  const headline = (
    <Column gap="xs" testID={testID}>
      <Row justify="space-between">
        <AppText variant="label" color="summaryLabel" style={styles.label}>
          {label}
        </AppText>
        {badge}
        {onPress && <Icon name="chevron-forward" size={16} color="summaryLabel" />}
      </Row>
      <FittedAmount cents={cents} variant="display" color={amountColor} />
    </Column>
  );
  return (
    <SummarySurface>
      {onPress ? <Touchable onPress={onPress}>{headline}</Touchable> : headline}
      {children}
    </SummarySurface>
  );
}

interface SummaryFigureProps {
  label: string;
  cents: number;
  /** The colour of the bar segment that this figure stands for. */
  legendColor?: ColorName;
  testID?: string;
}

/** A secondary amount on a `SummaryCard`. Put several in a `Row`. */
export function SummaryFigure({
  label,
  cents,
  legendColor,
  testID,
}: SummaryFigureProps): ReactElement {
  return (
    <Column fill testID={testID}>
      <Row gap="xs">
        {legendColor && <Icon name="ellipse" size={8} color={legendColor} />}
        <AppText variant="caption" color="summaryLabel" style={styles.label}>
          {label}
        </AppText>
      </Row>
      <FittedAmount cents={cents} variant="heading" color="summaryText" />
    </Column>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.card, padding: 20, gap: spacing.md, overflow: 'hidden' },
  label: { flexShrink: 1 },
});
