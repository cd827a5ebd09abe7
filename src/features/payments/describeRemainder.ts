import { t } from 'i18next';

import { formatMoney } from '@/utils/money';

/** Previews what paying `cents` leaves of `balanceCents`. The server decides whether it is allowed. */
export function describeRemainder(
  balanceCents: number,
  cents: number | null,
  settledText: string,
): string | undefined {
  if (!cents || balanceCents === 0) {
    return undefined;
  }
  if (cents === balanceCents) {
    return settledText;
  }
  const amount = formatMoney(Math.abs(balanceCents - cents));
  return t(cents < balanceCents ? 'payments.remainsOpen' : 'payments.aboveBalance', { amount });
}
