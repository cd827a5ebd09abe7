import '@/i18n';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const maximumDate = new Date(2027, 0, 11);
const chosenDate = new Date(2027, 0, 5);
const changeEvent = { nativeEvent: { timestamp: chosenDate.getTime(), utcOffset: 0 } };

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <NativeDatePicker
      mode="date"
      title="Date"
      value={maximumDate}
      maximumDate={maximumDate}
      {...callbacks}
    />,
    { wrapper: PaperProvider },
  );
  return callbacks;
}

/** Android opens a system dialog; iOS renders the picker in a sheet with its own buttons. */
function getPickerOptions() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(DateTimePicker).mock.lastCall?.[0];
}

it('passes the mode and the maximum date to the system picker', () => {
  renderPicker();
  expect(getPickerOptions()).toMatchObject({ mode: 'date', maximumDate });
});

it('confirms the chosen date', () => {
  const { onConfirm } = renderPicker();
  act(() => getPickerOptions()?.onValueChange?.(changeEvent, chosenDate));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm.mock.calls).toEqual([[chosenDate]]);
});

it('reports a dismissal', () => {
  const { onDismiss } = renderPicker();
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else getPickerOptions()?.onDismiss?.();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
