import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailField } from '@/components/DetailField';
import { Row } from '@/components/Layout';
import { formatDayAndTime } from '@/utils/dates';
import { formatDistance } from '@/utils/distance';

import { RouteLine } from '../RouteLine';
import { StatusControl } from './StatusControl';
import { StatusTimeline } from './StatusTimeline';

function formatDistanceIfPresent(kilometres: number | null): string | null {
  return kilometres === null ? null : formatDistance(kilometres);
}

export function TripDetailsCard({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const fields = [
    ['driver', booking.driver_name ?? t('bookings.noDriver')],
    ['flight', booking.flight_no],
    ['passengers', String(booking.passengers)],
    ['vehicle', booking.vehicle],
    ['odometerStart', formatDistanceIfPresent(booking.odometer_start)],
    ['odometerEnd', formatDistanceIfPresent(booking.odometer_end)],
    ['distance', formatDistanceIfPresent(booking.distance_km)],
  ] as const;

  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText variant="subheading">{formatDayAndTime(booking.pickup_at)}</AppText>
        <StatusControl booking={booking} />
      </Row>
      <RouteLine booking={booking} />
      <Row wrap gap="md" align="flex-start">
        {fields.map(([name, value]) => (
          <DetailField key={name} label={t(`bookings.fields.${name}`)} value={value} />
        ))}
        <DetailField isParagraph label={t('bookings.fields.notes')} value={booking.notes} />
      </Row>
      <StatusTimeline booking={booking} />
    </Card>
  );
}
