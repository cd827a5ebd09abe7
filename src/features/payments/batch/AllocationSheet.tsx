import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Button } from '@/components/Button';
import { AmountCard } from '@/components/form/AmountCard';
import { Sheet } from '@/components/Sheet';
import { formatAmount, formatMoney } from '@/utils/money';

import { createAllocationSchema } from './allocationSchema';

interface AllocationFormProps {
  booking: Booking;
  cents: number;
  onApply(cents: number): void;
}

/** Sets how much of a batch one booking receives. */
export function AllocationSheet({
  onDismiss,
  ...formProps
}: AllocationFormProps & { onDismiss(): void }): ReactElement {
  const { t } = useTranslation();
  const { code } = formProps.booking;
  return (
    <Sheet title={t('payments.batch.adjustTitle', { code })} onDismiss={onDismiss}>
      <AllocationForm {...formProps} />
    </Sheet>
  );
}

function AllocationForm({ booking, cents, onApply }: AllocationFormProps): ReactElement {
  const { t } = useTranslation();
  const balanceCents = booking.balance_due_cents;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAllocationSchema(balanceCents)),
    defaultValues: { amount: formatAmount(cents) },
  });
  return (
    <>
      <AmountCard
        control={control}
        name="amount"
        label={t('payments.batch.adjustLabel')}
        hint={t('bookings.balance.amountDue', { amount: formatMoney(balanceCents) })}
      />
      <Button label={t('common.done')} onPress={handleSubmit(({ amount }) => onApply(amount))} />
    </>
  );
}
