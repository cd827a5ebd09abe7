import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/form/SelectField';

import { BookingPickerSheet } from './BookingPickerSheet';
import type { ExpenseFields, ExpenseValues, LinkedBooking } from './expenseSchema';

interface LinkedBookingFieldProps {
  control: Control<ExpenseValues, unknown, ExpenseFields>;
}

export function LinkedBookingField({ control }: LinkedBookingFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, onChange: setBookingId },
    fieldState,
  } = useController({ control, name: 'booking_id' });
  const { field: codeField } = useController({ control, name: 'booking_code' });

  function selectBooking(booking: LinkedBooking | null): void {
    setBookingId(booking?.id ?? '');
    codeField.onChange(booking?.code ?? '');
    setIsPickerOpen(false);
  }

  return (
    <>
      <SelectField
        ref={ref}
        isOptional
        icon="car-sport-outline"
        label={t('finance.expense.fields.booking')}
        placeholder={t('finance.expense.booking.none')}
        valueText={codeField.value}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <BookingPickerSheet
          linkedCode={codeField.value}
          onSelect={selectBooking}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
