import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SegmentBarProps {
  segments: { value: number; color: ColorName }[];
  /** The value of the full bar. Defaults to the sum of the segments. */
  total?: number;
  trackColor?: ColorName;
}

/** Decorative: the same figures always appear as text beside it. */
export function SegmentBar({
  segments,
  total = segments.reduce((sum, { value }) => sum + value, 0),
  trackColor = 'border',
}: SegmentBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { width: `${(100 * value) / total}%`, backgroundColor: colors[color] },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { flexShrink: 1, minWidth: 3 },
});
