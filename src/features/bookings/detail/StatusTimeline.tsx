import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BookingDetail } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { radii, spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';
import { formatDate, formatTime } from '@/utils/dates';

import { getTimelineSteps } from './timelineSteps';

export function StatusTimeline({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap gap="xs" align="flex-start" testID="status-timeline">
      {getTimelineSteps(booking).map(({ status, isReached, reachedAt }) => (
        <Column key={status} style={styles.step}>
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
      ))}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  step: { flexGrow: 1, minWidth: '23%', marginTop: spacing.xs },
  bar: { height: 4, marginBottom: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  cancelled: { backgroundColor: colors.error },
}));
