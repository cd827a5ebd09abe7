import { t } from 'i18next';

import type { Booking, Client, Company } from '@/api/types';
import { formatDate, getToday } from '@/utils/dates';
import { formatMoney, sumCents } from '@/utils/money';
import { joinDetails, joinLines } from '@/utils/text';

function describeOpenBooking(booking: Booking): string {
  const balance = formatMoney(booking.balance_due_cents);
  return joinLines(
    joinDetails(booking.code, formatDate(booking.pickup_at, 'dayMonthYear')),
    `${booking.pickup_address} → ${booking.dropoff_address}`,
    booking.paid_cents === 0
      ? balance
      : t('clients.statement.partlyPaid', {
          balance,
          paid: formatMoney(booking.paid_cents),
          price: formatMoney(booking.price_cents),
        }),
    '',
  );
}

/** The plain-text statement of all of a client's `openBookings`. Its total is that of its lines. */
export function buildStatement(
  company: Pick<Company, 'name' | 'pix_key'>,
  client: Pick<Client, 'name'>,
  openBookings: Booking[],
): string {
  const totalCents = sumCents(openBookings.map((booking) => booking.balance_due_cents));
  return joinLines(
    company.name,
    t('clients.statement.title', { name: client.name }),
    t('clients.statement.date', { date: formatDate(getToday(), 'longDate') }),
    '',
    ...openBookings.map(describeOpenBooking),
    t('clients.statement.total', { amount: formatMoney(totalCents) }),
    company.pix_key && t('clients.statement.pixKey', { key: company.pix_key }),
  );
}
