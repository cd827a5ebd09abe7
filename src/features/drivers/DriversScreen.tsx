import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Driver } from '@/api/types';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Avatar } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useSearch } from '@/hooks/useSearch';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/text';

import { DriverList } from './DriverList';
import { getLicenceStatus } from './licence';
import { LicenceBadge } from './LicenceBadge';
import { useDrivers } from './queries';

/** Flags a driver who needs attention; any other driver has no badge. */
function DriverStatusBadge({
  driver,
  today,
}: {
  driver: Driver;
  today: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!driver.active) {
    return <Badge tone="neutral" label={t('drivers.deactivated')} />;
  }
  const licenceStatus = getLicenceStatus(driver.licence_expiry, today);
  return licenceStatus === 'valid' ? null : <LicenceBadge status={licenceStatus} />;
}

export function DriversScreen({ navigation }: StackScreenProps<'Drivers'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const search = useSearch();
  const query = useDrivers({ search: search.term });

  function openDriverForm(): void {
    navigation.navigate('DriverForm');
  }

  return (
    <Screen
      title={t('drivers.title')}
      dataUpdatedAt={query.dataUpdatedAt}
      toolbar={<SearchField label={t('drivers.search')} search={search} />}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('drivers.new')}
          onPress={openDriverForm}
        />
      }
    >
      <DriverList
        query={query}
        search={search}
        emptyTitle={t('drivers.emptyTitle')}
        onCreate={openDriverForm}
        renderItem={(driver) => (
          <ListRow
            leading={<Avatar name={driver.name} tone={driver.active ? 'progress' : 'neutral'} />}
            title={driver.name}
            subtitle={joinDetails(driver.plate, driver.vehicle)}
            subtitleLineCount={1}
            trailing={<DriverStatusBadge driver={driver} today={today} />}
            onPress={() => navigation.navigate('DriverDetail', { driverId: driver.id })}
          />
        )}
      />
    </Screen>
  );
}
