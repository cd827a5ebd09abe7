import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { Stack } from '@/navigation/navigators';

import { DOUBLE_TAP_WINDOW_MS, DoubleTapGuard } from './DoubleTapGuard';

function pressAfter(delayMs: number) {
  const onPress = jest.fn();
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Tabs">
          {() => (
            <DoubleTapGuard>
              <Pressable role="button" onPress={onPress} />
            </DoubleTapGuard>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByRole('button'));
  return onPress;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ignores a press just after its screen appears', () => {
  expect(pressAfter(DOUBLE_TAP_WINDOW_MS - 1)).not.toHaveBeenCalled();
});

it('accepts a press after the double tap window', () => {
  expect(pressAfter(DOUBLE_TAP_WINDOW_MS)).toHaveBeenCalledTimes(1);
});
