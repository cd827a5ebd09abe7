import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useToday';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import {
  formatShortDate,
  formatTime,
  getRelativeDayName,
  getToday,
  toCalendarDate,
} from '@/utils/dates';

import { SelectField } from './SelectField';
import type { FieldProps } from './types';

const pickerModes = {
  date: {
    icon: 'calendar-outline',
    toDate: (date: string): Date => dayjs(date).toDate(),
    toValue: toCalendarDate,
    toText: (date: string): string =>
      [getRelativeDayName(date), formatShortDate(date)].filter(Boolean).join(', '),
  },
  time: {
    icon: 'time-outline',
    toDate: (time: string): Date => dayjs(`${getToday()}T${time}`).toDate(),
    toValue: formatTime,
    toText: (time: string): string => time,
  },
} as const;

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The value is `YYYY-MM-DD` for a date and `HH:mm` for a time, or empty until one is picked. */
  mode?: keyof typeof pickerModes;
  /** Stops the picker at today. */
  isPastOnly?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  isPastOnly = false,
  ...labelProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { icon, toDate, toValue, toText } = pickerModes[mode];
  // Renders again at midnight, when "Today" becomes "Yesterday".
  useToday();

  return (
    <>
      <SelectField
        ref={ref}
        icon={icon}
        valueText={value && toText(value)}
        placeholder={t('common.choose')}
        error={fieldState.error?.message}
        hasChevron={false}
        onPress={() => setIsPickerOpen(true)}
        {...labelProps}
      />
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          title={labelProps.label}
          value={value ? toDate(value) : dayjs().startOf('hour').toDate()}
          maximumDate={isPastOnly ? dayjs().endOf('day').toDate() : undefined}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(toValue(date));
          }}
        />
      )}
    </>
  );
}
