import type { Booking } from '@/api/types';
import { sumCents } from '@/utils/money';

export const MAX_BATCH_SIZE = 200;

type OpenBooking = Pick<Booking, 'id' | 'balance_due_cents'>;

/** The amounts that the operator set, by booking id. Zero leaves a booking out. */
export type Overrides = Record<string, number>;

/**
 * Splits `cents` among `bookings`, which are oldest first. A booking with an override gets that
 * amount; the others share the rest in order. No booking gets more than its balance.
 */
export function allocatePayment(
  cents: number,
  bookings: OpenBooking[],
  overrides: Overrides,
): number[] {
  const fixedAmounts = bookings.map(({ id, balance_due_cents: balanceCents }) => {
    const override = overrides[id];
    return override === undefined ? undefined : Math.min(override, balanceCents);
  });
  let remainingCents = Math.max(0, cents - sumCents(fixedAmounts.map((amount) => amount ?? 0)));

  return bookings.map((booking, index) => {
    const fixedAmount = fixedAmounts[index];
    if (fixedAmount !== undefined) {
      return fixedAmount;
    }
    const amount = Math.min(remainingCents, booking.balance_due_cents);
    remainingCents -= amount;
    return amount;
  });
}

/** The override that includes `booking`: as much of its balance as other overrides leave unallocated. */
export function getIncludedCents(
  cents: number,
  booking: OpenBooking,
  overrides: Overrides,
): number {
  const unallocatedCents = cents - sumCents(Object.values({ ...overrides, [booking.id]: 0 }));
  return unallocatedCents > 0
    ? Math.min(unallocatedCents, booking.balance_due_cents)
    : booking.balance_due_cents;
}
