import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/Section';
import { BookingCard } from '@/features/bookings/BookingCard';
import { BookingList } from '@/features/bookings/BookingList';
import { NoBookings } from '@/features/bookings/NoBookings';
import { useBookings } from '@/features/bookings/queries';
import { PendingPaymentNotices } from '@/features/payments/pending/PendingPaymentNotices';
import type { StackScreenProps } from '@/navigation/types';

import { ClientMenu } from './ClientMenu';
import { ClientSummary } from './ClientSummary';
import { useClient } from './queries';

export function ClientDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ClientDetail'>): ReactElement {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const clientQuery = useClient(clientId);
  const bookingsQuery = useBookings({ client_id: clientId, order: 'desc' });

  return (
    <QueryScreen
      query={clientQuery}
      title={t('clients.client')}
      skeleton={['summary', 'tiles', 'card']}
    >
      {(client) => (
        <Screen
          title={client.name}
          dataUpdatedAt={clientQuery.dataUpdatedAt}
          actions={
            <>
              <IconButton
                icon="create-outline"
                accessibilityLabel={t('common.edit')}
                onPress={() => navigation.navigate('ClientForm', { clientId })}
              />
              <ClientMenu client={client} />
            </>
          }
          footer={
            client.open_balance_cents > 0 && (
              <SubmitButton
                icon="wallet-outline"
                label={t('payments.record')}
                onPress={() => navigation.navigate('RecordBatchPayment', { clientId })}
              />
            )
          }
        >
          <BookingList
            query={bookingsQuery}
            refetchHeader={clientQuery.refetch}
            renderItem={(booking) => <BookingCard booking={booking} />}
            header={
              <>
                <PendingPaymentNotices clientId={clientId} />
                <ClientSummary client={client} />
                <SectionHeader title={t('common.tabs.Bookings')} />
              </>
            }
            empty={
              <NoBookings
                title={t('clients.noBookingsTitle')}
                message={t('clients.noBookingsMessage')}
                formParams={{ client: { id: clientId, name: client.name } }}
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
