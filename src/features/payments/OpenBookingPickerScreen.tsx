import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/pagination';
import type { Booking } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { NoSearchResults, SearchField } from '@/components/SearchField';
import { Section, SectionHeader } from '@/components/Section';
import { BookingRow } from '@/features/bookings/BookingRow';
import { NoBookings } from '@/features/bookings/NoBookings';
import { useBookings } from '@/features/bookings/queries';
import { useDashboard } from '@/features/dashboard/queries';
import { useSearch } from '@/hooks/useSearch';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/types';

import { PendingPaymentNotices } from './pending/PendingPaymentNotices';

/** With more open bookings than fit a screen, today's are repeated above the older ones. */
const SHORT_LIST_LENGTH = 6;

export function OpenBookingPickerScreen({
  navigation,
}: StackScreenProps<'OpenBookingPicker'>): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useBookings({ has_balance_due: true, search: search.term });
  const { data: dashboard } = useDashboard(useToday());
  const todayBookings =
    dashboard?.today_bookings.filter((item) => item.balance_due_cents > 0) ?? [];
  const listLength = getPagedItems(query.data).length;
  const showsToday = !search.term && todayBookings.length > 0 && listLength > SHORT_LIST_LENGTH;

  function renderBooking(booking: Booking): ReactElement {
    return (
      <BookingRow
        booking={booking}
        cents={booking.balance_due_cents}
        onPress={() => navigation.replace('RecordPayment', { bookingId: booking.id })}
      />
    );
  }

  return (
    <Screen
      variant="form"
      title={t('payments.record')}
      subtitle={t('payments.picker.subtitle')}
      dataUpdatedAt={query.dataUpdatedAt}
      toolbar={<SearchField label={t('payments.picker.search')} search={search} />}
    >
      <PagedList
        query={query}
        getKey={(booking) => booking.id}
        renderItem={renderBooking}
        header={
          <>
            <PendingPaymentNotices />
            {showsToday && (
              <Section title={t('common.today')}>
                <RowGroup>
                  {todayBookings.map((booking) => (
                    <Fragment key={booking.id}>{renderBooking(booking)}</Fragment>
                  ))}
                </RowGroup>
              </Section>
            )}
            {listLength > 0 && <SectionHeader title={t('payments.picker.oldestFirst')} />}
          </>
        }
        empty={
          search.term ? (
            <NoSearchResults search={search} />
          ) : (
            <NoBookings
              title={t('payments.picker.emptyTitle')}
              message={t('payments.picker.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
