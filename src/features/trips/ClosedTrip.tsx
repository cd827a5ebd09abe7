import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverBooking } from '@/api/types';
import { Notice } from '@/components/Notice';
import { Screen, ScrollContent } from '@/components/Screen';
import { useAccount } from '@/features/auth/useAccount';
import { statusTones } from '@/features/bookings/StatusBadge';

import { formatDistanceOrDash, MileageCard, OdometerReading } from './MileageCard';
import { getTripHeaderProps } from './tripHeader';
import { TripOverview } from './TripOverview';

interface ClosedTripProps {
  trip: DriverBooking;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

/** A completed or cancelled trip. */
export function ClosedTrip({ trip, dataUpdatedAt, refetch }: ClosedTripProps): ReactElement {
  const { t } = useTranslation();
  const company = useAccount().company_name;
  const outcome = trip.status === 'cancelled' ? 'cancelled' : 'completed';

  return (
    <Screen {...getTripHeaderProps(trip)} dataUpdatedAt={dataUpdatedAt}>
      <ScrollContent refetch={refetch}>
        <Notice
          tone={statusTones[outcome]}
          icon={outcome === 'completed' ? 'checkmark-circle-outline' : 'close-circle-outline'}
          title={t(`trips.${outcome}.title`)}
          message={t(`trips.${outcome}.message`, { company })}
        />
        <TripOverview trip={trip} />
        {outcome === 'completed' && (
          <MileageCard
            start={
              <OdometerReading
                label={t('bookings.fields.odometerStart')}
                kilometres={trip.odometer_start}
              />
            }
            end={
              <OdometerReading
                label={t('bookings.fields.odometerEnd')}
                kilometres={trip.odometer_end}
              />
            }
            distance={formatDistanceOrDash(trip.distance_km)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
