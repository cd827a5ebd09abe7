import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { sizes } from '@/constants/theme';
import { formatDistance } from '@/utils/distance';

interface ReadingProps {
  label: string;
  kilometres: number | null;
  /** Aligns the value with the text of a field beside it. */
  isBesideField: boolean;
}

function Reading({ label, kilometres, isBesideField }: ReadingProps): ReactElement {
  return (
    <Column style={styles.reading}>
      <AppText variant="label" color="textTertiary">
        {label}
      </AppText>
      <View style={isBesideField && styles.fieldHeight}>
        <AppText variant="heading">
          {kilometres === null ? '—' : formatDistance(kilometres)}
        </AppText>
      </View>
    </Column>
  );
}

interface MileageCardProps {
  startKm: number | null;
  endKm?: number | null;
  /** Replaces the end reading while the driver is to enter it. */
  endField?: ReactNode;
  distance: string;
}

export function MileageCard({
  startKm,
  endKm = null,
  endField,
  distance,
}: MileageCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap gap="lg" align="flex-start" style={styles.readings}>
        <Reading
          label={t('bookings.fields.odometerStart')}
          kilometres={startKm}
          isBesideField={endField !== undefined}
        />
        <View style={styles.end}>
          {endField ?? (
            <Reading
              label={t('bookings.fields.odometerEnd')}
              kilometres={endKm}
              isBesideField={false}
            />
          )}
        </View>
      </Row>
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
  readings: { rowGap: 8 },
  reading: { minWidth: '36%', gap: 6 },
  fieldHeight: { minHeight: sizes.input, justifyContent: 'center' },
  end: { flexGrow: 1, flexShrink: 1, flexBasis: 124 },
});
