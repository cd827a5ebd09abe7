import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { useAccount } from '@/features/auth/useAccount';

import { PingMap } from './PingMap';
import { useLatestPing } from './queries';

function LatestPosition({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const query = useLatestPing(booking);

  if (query.data) {
    return <PingMap booking={booking} ping={query.data} />;
  }
  if (booking.status !== 'in_progress' || booking.driver_name === null) {
    return null;
  }
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={['card']} />;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="locate-outline" tone="progress" />}
        title={t('trips.map.waitingTitle')}
        subtitle={t('trips.map.waitingMessage', { name: booking.driver_name })}
      />
    </RowGroup>
  );
}

/** The driver's last position, while tracking is on and the trip is in progress or completed. */
export function LiveMapCard({ booking }: { booking: Booking }): ReactElement | null {
  const hasStarted = booking.status === 'in_progress' || booking.status === 'completed';
  return useAccount().tracking_enabled && hasStarted ? <LatestPosition booking={booking} /> : null;
}
