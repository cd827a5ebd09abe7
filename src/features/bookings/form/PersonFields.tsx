import { useState, type ReactElement } from 'react';
import { useController, type Control, type RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/form/SelectField';
import { ClientPickerSheet } from '@/features/clients/ClientPickerSheet';
import { DriverPickerSheet } from '@/features/drivers/DriverPickerSheet';

import type { BookingFields, BookingValues } from './bookingSchema';

export interface BookingFieldProps {
  control: Control<BookingValues, unknown, BookingFields>;
}

interface PersonField {
  id: string;
  fieldProps: { ref: RefCallBack; valueText: string; error?: string; onPress(): void };
  isPickerOpen: boolean;
  pickerProps: { onSelect(person: { id: string; name: string } | null): void; onDismiss(): void };
}

function usePersonField(
  control: BookingFieldProps['control'],
  role: 'client' | 'driver',
): PersonField {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field: idField, fieldState } = useController({ control, name: `${role}_id` });
  const { field: nameField } = useController({ control, name: `${role}_name` });
  return {
    id: idField.value,
    isPickerOpen,
    fieldProps: {
      ref: idField.ref,
      valueText: nameField.value,
      error: fieldState.error?.message,
      onPress: () => setIsPickerOpen(true),
    },
    pickerProps: {
      onDismiss: () => setIsPickerOpen(false),
      onSelect: (person) => {
        idField.onChange(person?.id ?? '');
        nameField.onChange(person?.name ?? '');
        setIsPickerOpen(false);
      },
    },
  };
}

export function ClientField({ control }: BookingFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fieldProps, isPickerOpen, pickerProps } = usePersonField(control, 'client');
  return (
    <>
      <SelectField
        icon="person-outline"
        label={t('bookings.fields.client')}
        placeholder={t('bookings.form.chooseClient')}
        {...fieldProps}
      />
      {isPickerOpen && <ClientPickerSheet {...pickerProps} />}
    </>
  );
}

export function DriverField({ control }: BookingFieldProps): ReactElement {
  const { t } = useTranslation();
  const { id, fieldProps, isPickerOpen, pickerProps } = usePersonField(control, 'driver');
  return (
    <>
      <SelectField
        isOptional
        icon="id-card-outline"
        label={t('bookings.fields.driver')}
        placeholder={t('bookings.noDriver')}
        {...fieldProps}
      />
      {isPickerOpen && <DriverPickerSheet selectedId={id || null} {...pickerProps} />}
    </>
  );
}
