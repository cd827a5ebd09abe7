import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';

import { DriverCard } from './DriverCard';
import { DriverMenu } from './DriverMenu';
import { InviteCard } from './InviteCard';
import { useDriver, useDriverActivation } from './queries';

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
            <DriverCard driver={driver} />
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
