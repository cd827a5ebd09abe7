import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DocumentActions } from '@/features/documents/DocumentActions';
import { PaymentHistory } from '@/features/payments/PaymentHistory';
import { PendingPaymentNotices } from '@/features/payments/pending/PendingPaymentNotices';
import { LiveMapCard } from '@/features/tracking/LiveMapCard';
import type { StackScreenProps } from '@/navigation/types';

import { BalanceCard } from './detail/BalanceCard';
import { BookingMenu } from './detail/BookingMenu';
import { ContactRows } from './detail/ContactRows';
import { TripDetailsCard } from './detail/TripDetailsCard';
import { useBooking } from './queries';

export function BookingDetailScreen({
  navigation,
  route,
}: StackScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);

  return (
    <QueryScreen
      query={query}
      title={t('bookings.booking')}
      skeleton={['summary', 'card', 'tiles']}
    >
      {(booking) => (
        <Screen
          title={booking.code}
          subtitle={booking.client_name}
          dataUpdatedAt={query.dataUpdatedAt}
          actions={
            <>
              <IconButton
                icon="create-outline"
                accessibilityLabel={t('common.edit')}
                onPress={() => navigation.navigate('EditBooking', { bookingId })}
              />
              <BookingMenu booking={booking} />
            </>
          }
          footer={
            booking.balance_due_cents > 0 && (
              <SubmitButton
                icon="wallet-outline"
                label={t('payments.record')}
                onPress={() => navigation.navigate('RecordPayment', { bookingId })}
              />
            )
          }
        >
          <ScrollContent refetch={query.refetch}>
            <PendingPaymentNotices bookingId={bookingId} />
            <BalanceCard booking={booking} />
            <LiveMapCard booking={booking} />
            <TripDetailsCard booking={booking} />
            <DocumentActions booking={booking} />
            <Section title={t('payments.payments')}>
              {query.isPlaceholderData ? (
                <QueryFallback query={query} skeleton={['card']} />
              ) : (
                <PaymentHistory payments={booking.payments} />
              )}
            </Section>
            <Section title={t('bookings.contacts')}>
              <ContactRows booking={booking} />
            </Section>
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
