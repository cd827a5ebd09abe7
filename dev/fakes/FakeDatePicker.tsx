import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DatePickerProps } from '@/services/types';
import { formatTime, toCalendarDate } from '@/utils/dates';

/** The browser's own date or time input, in the sheet that iOS uses. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet title={props.title} onDismiss={props.onDismiss}>
      <BrowserDateInput {...props} />
    </Sheet>
  );
}

function BrowserDateInput({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [text, setText] = useState(mode === 'date' ? toCalendarDate(value) : formatTime(value));
  const selectedDate = dayjs(mode === 'date' ? text : `${toCalendarDate(value)}T${text}`);
  const isAllowed = text !== '' && !(maximumDate && selectedDate.isAfter(maximumDate));

  return (
    <>
      <input
        type={mode}
        aria-label={title}
        value={text}
        max={maximumDate && toCalendarDate(maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={{
          height: sizes.input,
          padding: `0 ${spacing.lg}px`,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.input,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
      <Button
        label={t('common.done')}
        disabled={!isAllowed}
        onPress={() => onConfirm(selectedDate.toDate())}
      />
    </>
  );
}
