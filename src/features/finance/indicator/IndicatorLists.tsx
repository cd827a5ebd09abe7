import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingFilter } from '@/api/bookings';
import type { TransactionFilter } from '@/api/finance';
import { PagedList, type PagedListProps } from '@/components/PagedList';
import { BookingRow } from '@/features/bookings/BookingRow';
import { NoBookings } from '@/features/bookings/NoBookings';
import { useBookings } from '@/features/bookings/queries';
import { formatDate, getMonthRange } from '@/utils/dates';

import { NoTransactions } from '../NoTransactions';
import { useTransactions } from '../queries';
import { TransactionRow } from '../TransactionRow';

type HeaderProps = Pick<PagedListProps<unknown>, 'header' | 'refetchHeader'>;

export function IndicatorTransactions({
  filter,
  ...headerProps
}: HeaderProps & { filter: TransactionFilter }): ReactElement {
  const query = useTransactions(filter);
  return (
    <PagedList
      query={query}
      getKey={(transaction) => transaction.id}
      renderItem={(transaction) => <TransactionRow transaction={transaction} />}
      empty={<NoTransactions filter={filter} />}
      {...headerProps}
    />
  );
}

const bookingIndicators = {
  receivable: { filter: { has_balance_due: true }, amountField: 'balance_due_cents' },
  completedBookings: { filter: { status: 'completed' }, amountField: 'price_cents' },
} as const satisfies Record<string, { filter: BookingFilter; amountField: string }>;

interface IndicatorBookingsProps extends HeaderProps {
  indicator: keyof typeof bookingIndicators;
  month: string;
}

export function IndicatorBookings({
  indicator,
  month,
  ...headerProps
}: IndicatorBookingsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filter, amountField } = bookingIndicators[indicator];
  const query = useBookings({ ...getMonthRange(month), ...filter });
  return (
    <PagedList
      query={query}
      getKey={(booking) => booking.id}
      renderItem={(booking) => (
        <BookingRow
          booking={booking}
          cents={booking[amountField]}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        />
      )}
      empty={
        <NoBookings
          title={t(`finance.empty.${indicator}.title`)}
          message={t(`finance.empty.${indicator}.message`, { month: formatDate(month, 'month') })}
        />
      }
      {...headerProps}
    />
  );
}
