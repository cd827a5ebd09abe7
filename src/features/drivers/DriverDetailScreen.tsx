import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Driver } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { ContactRow } from '@/components/ContactRow';
import { SubmitButton } from '@/components/form/SubmitButton';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';
import { formatDate } from '@/utils/dates';
import { showError } from '@/utils/errorMessages';

import { DriverMenu } from './DriverMenu';
import { InviteCard } from './InviteCard';
import { getLicenceStatus } from './licence';
import { LicenceBadge } from './LicenceBadge';
import { useDriver, useDriverActivation } from './queries';

function DriverRows({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  const licenceStatus = getLicenceStatus(driver.licence_expiry, useToday());
  return (
    <RowGroup>
      <ContactRow
        name={driver.name}
        phone={driver.phone}
        tone={driver.active ? 'progress' : 'neutral'}
      />
      <ListRow
        leading={<IconTile icon="car-sport-outline" />}
        title={driver.vehicle}
        subtitle={t('drivers.plateValue', { plate: driver.plate })}
      />
      <ListRow
        leading={<IconTile icon="id-card-outline" />}
        title={driver.licence_no}
        subtitle={t('drivers.licenceExpiryValue', {
          date: formatDate(driver.licence_expiry, 'dayMonthYear'),
        })}
        trailing={<LicenceBadge status={licenceStatus} />}
      />
    </RowGroup>
  );
}

export function DriverDetailScreen({
  navigation,
  route,
}: StackScreenProps<'DriverDetail'>): ReactElement {
  const { t } = useTranslation();
  const { driverId } = route.params;
  const query = useDriver(driverId);
  const activation = useDriverActivation(driverId);

  function reactivateDriver(): void {
    activation.mutateAsync(true).then(() => showSuccess(t('drivers.reactivated')), showError);
  }

  return (
    <QueryScreen query={query} title={t('drivers.driver')} skeleton={['rows', 'card']}>
      {(driver) => (
        <Screen
          title={t('drivers.driver')}
          dataUpdatedAt={query.dataUpdatedAt}
          actions={
            <>
              <IconButton
                icon="create-outline"
                accessibilityLabel={t('common.edit')}
                onPress={() => navigation.navigate('DriverForm', { driverId })}
              />
              <DriverMenu driver={driver} />
            </>
          }
          footer={
            !driver.active && (
              <SubmitButton
                icon="play-circle-outline"
                label={t('drivers.reactivate')}
                isLoading={activation.isPending}
                onPress={reactivateDriver}
              />
            )
          }
        >
          <ScrollContent refetch={query.refetch}>
            {!driver.active && (
              <Notice
                tone="warning"
                icon="pause-circle-outline"
                title={t('drivers.deactivated')}
                message={t('drivers.deactivatedMessage')}
              />
            )}
            <DriverRows driver={driver} />
            {driver.active && (
              <Section title={t('drivers.access.title')}>
                <InviteCard driver={driver} />
              </Section>
            )}
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
