import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen, ScrollContent } from '@/components/Screen';
import { useAccount } from '@/features/auth/useAccount';
import type { StackScreenProps } from '@/navigation/types';

import { ClosedTrip } from './ClosedTrip';
import { getNextStatus, OpenTrip } from './OpenTrip';
import { useTrip } from './queries';

export function TripScreen({ navigation, route }: StackScreenProps<'Trip'>): ReactElement {
  const { t } = useTranslation();
  const company = useAccount().company_name;
  const query = useTrip(route.params.bookingId);

  // The server answers 404 both for a deleted booking and for one given to another driver.
  if (hasErrorStatus(query.error, 404)) {
    return (
      <Screen title={t('trips.trip')}>
        <ScrollContent>
          <EmptyState
            icon="swap-horizontal-outline"
            tone="neutral"
            title={t('trips.unassigned.title')}
            message={t('trips.unassigned.message', { company })}
            action={{ label: t('common.goBack'), variant: 'outlined', onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} title={t('trips.trip')} skeleton={['summary', 'card', 'card']}>
      {(trip) => {
        const nextStatus = getNextStatus(trip);
        const props = { trip, dataUpdatedAt: query.dataUpdatedAt };
        return nextStatus ? (
          <OpenTrip key={nextStatus} nextStatus={nextStatus} {...props} />
        ) : (
          <ClosedTrip refetch={query.refetch} {...props} />
        );
      }}
    </QueryScreen>
  );
}
