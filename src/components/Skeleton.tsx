import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';

import { Card, RowGroup } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 700;

export type SkeletonShape = 'summary' | 'card' | 'rows' | 'tiles';

/** A pulsing outline of the content that is loading, built from `shapes` top to bottom. */
export function Skeleton({ shapes }: { shapes: SkeletonShape[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const steps = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  const row = (
    <Row gap="md">
      <View style={[styles.block, styles.avatar]} />
      <Column fill gap="sm">
        <View style={[styles.block, styles.longLine]} />
        <View style={[styles.block, styles.shortLine]} />
      </Column>
    </Row>
  );
  const shapeElements: Record<SkeletonShape, ReactElement> = {
    summary: <View style={[styles.block, styles.summary]} />,
    card: (
      <Card>
        {row}
        <View style={[styles.block, styles.longLine]} />
        <View style={[styles.block, styles.shortLine]} />
      </Card>
    ),
    rows: (
      <RowGroup>
        {[0, 1, 2, 3].map((index) => (
          <View key={index} style={styles.rowPadding}>
            {row}
          </View>
        ))}
      </RowGroup>
    ),
    tiles: (
      <Row gap="md">
        {[0, 1, 2, 3].map((index) => (
          <View key={index} style={[styles.block, styles.tile]} />
        ))}
      </Row>
    ),
  };

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, { opacity }]}
    >
      {shapes.map((shape, index) => (
        <View key={index}>{shapeElements[shape]}</View>
      ))}
    </Animated.View>
  );
}

const useStyles = createUseStyles((colors) => ({
  container: { gap: spacing.md },
  block: { backgroundColor: colors.border, borderRadius: radii.input },
  summary: { height: 156, borderRadius: radii.card },
  tile: { flex: 1, height: 72, borderRadius: radii.button },
  avatar: { width: 40, height: 40 },
  longLine: { width: '70%', height: 12 },
  shortLine: { width: '45%', height: 10 },
  rowPadding: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
