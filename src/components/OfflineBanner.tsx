import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii, spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';
import { formatShortDate, formatTime, getToday, toCalendarDate } from '@/utils/dates';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

function formatUpdateTime(updatedAt: number): string {
  return toCalendarDate(updatedAt) === getToday()
    ? formatTime(updatedAt)
    : `${formatShortDate(updatedAt)}, ${formatTime(updatedAt)}`;
}

export function OfflineBanner({ dataUpdatedAt }: { dataUpdatedAt?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row wrap role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="textSecondary" />
      <AppText variant="detailStrong">{t('common.offline.title')}</AppText>
      {dataUpdatedAt ? (
        <AppText variant="caption" color="textSecondary">
          {t('common.offline.dataFrom', { time: formatUpdateTime(dataUpdatedAt) })}
        </AppText>
      ) : null}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  banner: {
    rowGap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
}));
