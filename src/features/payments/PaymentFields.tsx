import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';

import { paymentMethods, type PaymentFields, type PaymentValues } from './paymentSchema';

interface PaymentFieldsProps {
  control: Control<PaymentValues, unknown, PaymentFields>;
}

export function MethodAndDateFields({ control }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        control={control}
        name="method"
        label={t('payments.fields.method')}
        options={paymentMethods.map((value) => ({ value, label: t(`payments.methods.${value}`) }))}
      />
      <DateField isPastOnly control={control} name="paid_at" label={t('payments.fields.date')} />
    </>
  );
}

export function NoteField({ control }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isOptional
      control={control}
      name="note"
      label={t('payments.fields.note')}
      placeholder={t('payments.fields.notePlaceholder')}
      icon="create-outline"
      onSubmitEditing={Keyboard.dismiss}
    />
  );
}
