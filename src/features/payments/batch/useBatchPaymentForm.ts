import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import type { Booking, Client } from '@/api/types';
import { useFrozenValue } from '@/hooks/useFrozenValue';
import { useSubmit } from '@/hooks/useSubmit';
import { SubmitError } from '@/utils/errorMessages';
import { formatAmount, formatMoney, sumCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { useNewPaymentForm } from '../useNewPaymentForm';
import { allocatePayment, getIncludedCents, type Overrides } from './allocation';

interface BatchPaymentForm extends Omit<ReturnType<typeof useNewPaymentForm>, 'recordPayment'> {
  client: Client;
  bookings: Booking[];
  /** The cents applied to each booking, in the order of the bookings. */
  amounts: number[];
  appliedCents: number;
  isAdjusted: boolean;
  /** Why the typed amount and the applied amounts disagree, if they do. */
  mismatch: string | undefined;
  setAmount(cents: number): void;
  setBookingAmount(booking: Booking, cents: number): void;
  includeBooking(booking: Booking): void;
  resetAdjustments(): void;
  submit(): Promise<void>;
}

function sumBalances(bookings: Booking[]): number {
  return sumCents(bookings.map((booking) => booking.balance_due_cents));
}

/** The server refuses the whole batch when one booking was paid, cancelled or deleted meanwhile. */
function isStaleAllocationError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    ['amount_exceeds_balance', 'booking_cancelled', 'not_found'].includes(error.body.code)
  );
}

export function useBatchPaymentForm(
  latestClient: Client,
  latestBookings: Booking[],
): BatchPaymentForm {
  const { t } = useTranslation();
  const [overrides, setOverrides] = useState<Overrides>({});
  const selectedCents = sumCents(
    allocatePayment(sumBalances(latestBookings), latestBookings, overrides),
  );
  const { recordPayment, ...paymentForm } = useNewPaymentForm(selectedCents, {
    clientId: latestClient.id,
  });
  const { form, cents, paymentId, isAmountFixed } = paymentForm;
  // A live update can report this very payment before its response arrives.
  const client = useFrozenValue(latestClient, form.formState.isSubmitting);
  const bookings = useFrozenValue(latestBookings, form.formState.isSubmitting);
  const openCents = sumBalances(bookings);
  const amounts = allocatePayment(cents ?? 0, bookings, overrides);
  const appliedCents = sumCents(amounts);

  function describeMismatch(): string | undefined {
    if (cents === null || cents === appliedCents) {
      return undefined;
    }
    if (cents > openCents) {
      return t('errors.amount_exceeds_balance');
    }
    const amount = formatMoney(Math.abs(cents - appliedCents));
    return t(`payments.batch.${cents > appliedCents ? 'notApplied' : 'overApplied'}`, { amount });
  }

  function adjustAllocation(nextOverrides: Overrides): void {
    setOverrides(nextOverrides);
    form.clearErrors('amount_cents');
  }

  function setBookingAmount({ id }: Booking, bookingCents: number): void {
    adjustAllocation({ ...overrides, [id]: bookingCents });
  }

  const mismatch = describeMismatch();
  const submit = useSubmit(form, async ({ amount_cents: _total, ...fields }) => {
    if (mismatch) {
      throw new SubmitError(mismatch, 'amount_cents');
    }
    const allocations = bookings
      .map(({ id }, index) => ({ booking_id: id, amount_cents: amounts[index] ?? 0 }))
      .filter((allocation) => allocation.amount_cents > 0);
    const [firstAllocation] = allocations;
    const details = {
      clientId: client.id,
      label: joinDetails(client.name, t('bookings.count', { count: allocations.length })),
    };
    await recordPayment(
      firstAllocation && allocations.length === 1
        ? { type: 'single', body: { id: paymentId, ...firstAllocation, ...fields }, ...details }
        : { type: 'batch', body: { id: paymentId, allocations, ...fields }, ...details },
    ).catch((error: unknown) => {
      throw isStaleAllocationError(error)
        ? new SubmitError(t('payments.batch.balanceChanged'))
        : error;
    });
  });

  return {
    ...paymentForm,
    client,
    bookings,
    amounts,
    appliedCents,
    mismatch,
    submit,
    setBookingAmount,
    isAdjusted: Object.keys(overrides).length > 0,
    resetAdjustments: () => adjustAllocation({}),
    includeBooking: (booking) =>
      setBookingAmount(
        booking,
        getIncludedCents(isAmountFixed ? (cents ?? 0) : openCents, booking, overrides),
      ),
    setAmount: (nextCents) =>
      form.setValue('amount_cents', formatAmount(nextCents), {
        shouldDirty: true,
        shouldValidate: true,
      }),
  };
}
