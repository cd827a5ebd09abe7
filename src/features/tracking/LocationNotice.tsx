import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/theme';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { useIsOnline } from '@/store/connectivity';
import { showError } from '@/utils/errorMessages';

import { useLocationStatusStore } from './locationStatus';

/** Tells the driver whether the position is being shared. Empty while no trip is tracked. */
export function LocationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { location } = useDeviceServices();
  const isOnline = useIsOnline();
  const status = useLocationStatusStore((state) => state.status);

  if (status === null) {
    return null;
  }
  if (status === 'denied' || status === 'unavailable') {
    return (
      <Notice
        tone="warning"
        icon="location-outline"
        title={t('trips.location.notShared')}
        message={status === 'unavailable' ? t('trips.location.unavailable') : undefined}
      >
        {status === 'denied' && (
          <Button
            variant="text"
            label={t('trips.location.openSettings')}
            onPress={() => location.openSettings().catch(showError)}
          />
        )}
      </Notice>
    );
  }
  const textKey = status === 'sharing' && !isOnline ? 'queued' : status;
  return (
    <Row role="status" style={styles.status}>
      <Icon name="radio-outline" size={18} color={textKey === 'sharing' ? 'success' : 'neutral'} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t(`trips.location.${textKey}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
