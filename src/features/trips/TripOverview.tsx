import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DriverBooking } from '@/api/types';
import { Card } from '@/components/Card';
import { ContactRow } from '@/components/ContactRow';
import { DetailField } from '@/components/DetailField';
import { Row } from '@/components/Layout';
import { SummarySurface } from '@/components/SummaryCard';
import { spacing } from '@/constants/theme';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { TripRoute } from './TripRoute';

/** The route, the client and the details of the service. */
export function TripOverview({ trip }: { trip: DriverBooking }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SummarySurface>
        <TripRoute
          trip={trip}
          pickupLabel={joinDetails(t('bookings.fields.pickup'), formatTime(trip.pickup_at))}
        />
      </SummarySurface>
      <Card style={styles.card}>
        <ContactRow name={trip.client_name} phone={trip.client_phone} />
        <Row wrap gap="md" align="flex-start" style={styles.fields}>
          <DetailField label={t('bookings.fields.flight')} value={trip.flight_no} />
          <DetailField label={t('bookings.fields.passengers')} value={String(trip.passengers)} />
          <DetailField label={t('bookings.fields.vehicle')} value={trip.vehicle} />
          <DetailField isParagraph label={t('bookings.fields.notes')} value={trip.notes} />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // `ContactRow` has padding of its own.
  card: { padding: 0, paddingTop: spacing.xs, gap: 0 },
  fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
