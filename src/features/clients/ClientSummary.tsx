import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fetchCompany } from '@/api/company';
import type { Client } from '@/api/types';
import { ActionTile } from '@/components/ActionTile';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ContactRow } from '@/components/ContactRow';
import { DetailField } from '@/components/DetailField';
import { Row } from '@/components/Layout';
import { SummaryCard } from '@/components/SummaryCard';
import { spacing } from '@/constants/theme';
import { fetchOpenBookings } from '@/features/bookings/queries';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { useIsOnline } from '@/store/connectivity';
import { rejectIfSessionEnds } from '@/store/session';
import { showError } from '@/utils/errorMessages';

import { buildStatement } from './statement';

function ShareStatementTile({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const isOnline = useIsOnline();
  // A statement asks a client for money, so it is built from fresh data and never from the cache.
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const [company, bookings] = await rejectIfSessionEnds(
        Promise.all([fetchCompany(), fetchOpenBookings(client.id)]),
      );
      await sharing.shareText(buildStatement(company, client, bookings));
    },
    onError: showError,
  });
  return (
    <ActionTile
      icon="share-outline"
      label={t('clients.statement.share')}
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() => mutate()}
    />
  );
}

export function ClientSummary({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, email, document_id: documentId, notes } = client;

  return (
    <>
      <SummaryCard
        testID="client-open-balance"
        label={t('clients.openBalance')}
        cents={client.open_balance_cents}
      >
        <AppText variant="caption" color="summaryLabel">
          {t('clients.openBookings', { count: client.open_booking_count })}
        </AppText>
      </SummaryCard>
      <Row align="stretch">
        <ActionTile
          icon="car-sport-outline"
          label={t('bookings.new')}
          onPress={() => navigation.navigate('NewBooking', { client: { id, name } })}
        />
        {client.open_balance_cents > 0 && <ShareStatementTile client={client} />}
      </Row>
      <RowGroup>
        <ContactRow name={name} phone={client.phone} />
        {(email || documentId || notes) && (
          <Row wrap gap="md" align="flex-start" style={styles.details}>
            <DetailField label={t('clients.fields.email')} value={email} />
            <DetailField label={t('clients.fields.documentId')} value={documentId} />
            <DetailField isParagraph label={t('clients.fields.notes')} value={notes} />
          </Row>
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ details: { padding: spacing.lg, columnGap: spacing.xl } });
