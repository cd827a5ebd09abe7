import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { BookingDetail } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { radii, spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';
import { formatDate, formatTime } from '@/utils/dates';

import { getTimelineSteps, type TimelineStep } from './timelineSteps';

const MIN_STEP_WIDTH = 72;

function Step({ status, isReached, reachedAt }: TimelineStep): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column fill style={styles.step}>
      <View
        style={[
          styles.bar,
          isReached && styles.reached,
          status === 'cancelled' && styles.cancelled,
        ]}
      />
      <AppText
        variant={isReached ? 'smallStrong' : 'small'}
        color={isReached ? 'text' : 'textTertiary'}
      >
        {t(`bookings.statuses.${status}`)}
      </AppText>
      {reachedAt && (
        <AppText variant="tiny" color="textTertiary">
          {`${formatDate(reachedAt, 'dayMonth')} ${formatTime(reachedAt)}`}
        </AppText>
      )}
    </Column>
  );
}

export function StatusTimeline({ booking }: { booking: BookingDetail }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const steps = getTimelineSteps(booking);
  // Pairs wrap as a unit, so four steps that do not fit one line make two even lines.
  const pairs = [steps.slice(0, 2), steps.slice(2)].filter((pair) => pair.length > 0);
  return (
    <Row wrap gap="xs" align="flex-start">
      {pairs.map((pair, index) => (
        <Row
          key={index}
          gap="xs"
          align="flex-start"
          style={{ flexGrow: pair.length, flexBasis: pair.length * MIN_STEP_WIDTH * fontScale }}
        >
          {pair.map((step) => (
            <Step key={step.status} {...step} />
          ))}
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  step: { marginTop: spacing.xs },
  bar: { height: 4, marginBottom: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  cancelled: { backgroundColor: colors.error },
}));
