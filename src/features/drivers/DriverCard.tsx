import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Driver } from '@/api/types';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { Avatar, IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/dates';
import { callPhone, formatPhone } from '@/utils/phone';

import { getLicenceStatus } from './licence';
import { LicenceBadge } from './LicenceBadge';

export function DriverCard({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  const licenceStatus = getLicenceStatus(driver.licence_expiry, useToday());
  return (
    <RowGroup>
      <Column gap="sm" align="center" style={styles.identity}>
        <Avatar name={driver.name} tone={driver.active ? 'progress' : 'neutral'} size={64} />
        <AppText role="heading" aria-level={2} variant="heading" align="center">
          {driver.name}
        </AppText>
      </Column>
      <ListRow
        leading={<IconTile icon="call-outline" tone="success" />}
        title={formatPhone(driver.phone)}
        subtitle={t('drivers.call')}
        onPress={() => callPhone(driver.phone)}
      />
      <ListRow
        leading={<IconTile icon="car-sport-outline" />}
        title={driver.vehicle}
        subtitle={t('drivers.plateValue', { plate: driver.plate })}
      />
      <ListRow
        leading={<IconTile icon="id-card-outline" tone="warning" />}
        title={driver.licence_no}
        subtitle={t('drivers.licenceExpiryValue', {
          date: formatDate(driver.licence_expiry, 'dayMonthYear'),
        })}
        trailing={<LicenceBadge status={licenceStatus} />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ identity: { padding: spacing.lg } });
