import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type ColorName, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tone: Tone;
  trailingIcon?: IconName;
  isOnSummary?: boolean;
}

const summaryColors: Record<Tone, ColorName> = {
  accent: 'summaryBlue',
  success: 'summaryGreen',
  warning: 'summaryAmber',
  error: 'summaryRose',
  progress: 'summaryViolet',
  neutral: 'summaryText',
};

export function Badge({ label, tone, trailingIcon, isOnSummary }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const color = isOnSummary ? summaryColors[tone] : tone;
  const backgroundColor = isOnSummary ? colors.summaryTrack : colors[`${tone}Tint`];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      <AppText variant="smallStrong" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
