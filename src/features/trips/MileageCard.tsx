import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { sizes, spacing } from '@/constants/theme';
import { formatDistance } from '@/utils/distance';

/** Below this window width, a field beside a reading has no room for seven digits. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_SIDE_BY_SIDE_WIDTH * fontScale;
}

export function formatDistanceOrDash(kilometres: number | null): string {
  return kilometres === null ? '—' : formatDistance(kilometres);
}

interface OdometerReadingProps {
  label: string;
  kilometres: number | null;
  /** Aligns the value with the text of the field that follows it. */
  isBesideField?: boolean;
}

export function OdometerReading({
  label,
  kilometres,
  isBesideField,
}: OdometerReadingProps): ReactElement {
  const isStacked = useIsStacked();
  return (
    <Column style={styles.reading}>
      <AppText variant="label" color="textTertiary">
        {label}
      </AppText>
      <View style={isBesideField && !isStacked && styles.fieldHeight}>
        <AppText variant="heading">{formatDistanceOrDash(kilometres)}</AppText>
      </View>
    </Column>
  );
}

interface MileageCardProps {
  /** An `OdometerReading` or a field, as is `end`. */
  start: ReactElement;
  end: ReactElement;
  /** Two fields are too wide to share a line. */
  hasTwoFields?: boolean;
  distance: string;
}

export function MileageCard({
  start,
  end,
  hasTwoFields,
  distance,
}: MileageCardProps): ReactElement {
  const { t } = useTranslation();
  const isSideBySide = !useIsStacked() && !hasTwoFields;
  return (
    <Card>
      <View style={[styles.readings, isSideBySide && styles.sideBySide]}>
        {start}
        <Column fill={isSideBySide}>{end}</Column>
      </View>
      <Divider bold />
      <Row justify="space-between" testID="trip-distance">
        <AppText variant="detail" color="textTertiary">
          {t('bookings.fields.distance')}
        </AppText>
        <AppText variant="bodyStrong">{distance}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  readings: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  reading: { minWidth: '36%', gap: 6 },
  fieldHeight: { minHeight: sizes.input, justifyContent: 'center' },
});
