import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking, Client } from '@/api/types';
import { useSubmit } from '@/hooks/useSubmit';
import { formatAmount, formatMoney, sumCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { useNewPaymentForm } from '../useNewPaymentForm';
import { allocatePayment, getIncludedCents, type Overrides } from './allocation';

interface BatchPaymentForm extends Omit<ReturnType<typeof useNewPaymentForm>, 'record'> {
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

export function useBatchPaymentForm(client: Client, bookings: Booking[]): BatchPaymentForm {
  const { t } = useTranslation();
  const openCents = sumCents(bookings.map((booking) => booking.balance_due_cents));
  const [overrides, setOverrides] = useState<Overrides>({});
  const selectedCents = sumCents(allocatePayment(openCents, bookings, overrides));
  const { record, ...paymentForm } = useNewPaymentForm(selectedCents, { clientId: client.id });
  const { form, cents, paymentId, isAmountFixed } = paymentForm;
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
      form.setError('amount_cents', { message: mismatch }, { shouldFocus: true });
      return;
    }
    const allocations = bookings
      .map(({ id }, index) => ({ booking_id: id, amount_cents: amounts[index] ?? 0 }))
      .filter((allocation) => allocation.amount_cents > 0);
    const [firstAllocation] = allocations;
    const details = {
      clientId: client.id,
      label: joinDetails(client.name, t('bookings.count', { count: allocations.length })),
    };
    await record(
      firstAllocation && allocations.length === 1
        ? { type: 'single', body: { id: paymentId, ...firstAllocation, ...fields }, ...details }
        : { type: 'batch', body: { id: paymentId, allocations, ...fields }, ...details },
    );
  });

  return {
    ...paymentForm,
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
