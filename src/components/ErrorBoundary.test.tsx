import '@/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

it('renders its children again after Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Dashboard</Text>;
  }
  render(
    <ErrorBoundary>
      <UnstableScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});
