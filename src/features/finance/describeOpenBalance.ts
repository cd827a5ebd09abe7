import { t } from 'i18next';

import type { OpenBalance } from '@/api/types';
import { formatShortDate, getToday, toCalendarDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinLines } from '@/utils/text';

export function hasPastTrips(balance: OpenBalance): boolean {
  return balance.past_open_balance_cents > 0;
}

/** The date of the oldest open trip, and the past trips' share of a balance that has both kinds. */
export function describeOpenBalance(balance: OpenBalance): string {
  const date = formatShortDate(balance.oldest_pickup_at);
  const isToday = toCalendarDate(balance.oldest_pickup_at) === getToday();
  const dateKey = hasPastTrips(balance) ? 'since' : 'nextTrip';
  const pastCents = balance.past_open_balance_cents;
  return joinLines(
    isToday ? t('finance.openBalances.tripToday') : t(`finance.openBalances.${dateKey}`, { date }),
    hasPastTrips(balance) &&
      pastCents < balance.open_balance_cents &&
      t('finance.openBalances.pastPart', { amount: formatMoney(pastCents) }),
  );
}
