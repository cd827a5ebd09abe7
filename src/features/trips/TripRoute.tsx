import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverBooking } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';

function Stop({ label, address }: { label: string; address: string }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label" color="summaryLabel">
        {label}
      </AppText>
      <AppText selectable variant="heading" color="summaryText">
        {address}
      </AppText>
    </Column>
  );
}

/** Both addresses in full, for a `SummarySurface`. */
export function TripRoute({
  trip,
  pickupLabel,
}: {
  trip: DriverBooking;
  pickupLabel: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Stop label={pickupLabel} address={trip.pickup_address} />
      <Stop label={t('bookings.fields.dropoff')} address={trip.dropoff_address} />
    </Column>
  );
}
