import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import type { DateRange } from '@/utils/dates';
import { withMessage } from '@/utils/fieldSchemas';

const periodSchema = z
  .object({ start_date: z.string(), end_date: z.string() })
  .refine((range) => range.end_date >= range.start_date, {
    ...withMessage('period_order'),
    path: ['end_date'],
  });

interface CustomPeriodFormProps {
  initialRange: DateRange;
  onApply(range: DateRange): void;
}

export function CustomPeriodForm({ initialRange, onApply }: CustomPeriodFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(periodSchema),
    defaultValues: initialRange,
  });
  return (
    <>
      <DateField control={control} name="start_date" label={t('bookings.filter.from')} />
      <DateField control={control} name="end_date" label={t('bookings.filter.to')} />
      <Button label={t('bookings.filter.apply')} onPress={handleSubmit(onApply)} />
    </>
  );
}
