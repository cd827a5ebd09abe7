import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { httpClient } from '@/api/http';
import { App } from '@/App';
import type { DeviceServices } from '@/services/types';
import { setIsOnline } from '@/store/connectivity';

import { createFakeAccountApi } from '../fakes/fakeAccountApi';

// Signing in opens a WebSocket, which the account fake does not serve.
jest.mock('@/features/liveUpdates/useLiveUpdates', () => ({ useLiveUpdates: () => undefined }));

const credentials = { email: 'carlos@example.com', password: 'correct-horse-42' };

async function renderApp() {
  const api = createFakeAccountApi();
  api.signUp({ ...credentials, company_name: 'Mendes Transfer' });
  httpClient.defaults.adapter = api.adapter;
  setIsOnline(true);
  const secureStorage = { getItem: async () => null, setItem: jest.fn(), removeItem: jest.fn() };
  render(
    <App services={{ secureStorage } as unknown as DeviceServices} apiUrl="http://localhost" />,
  );
  await screen.findByRole('button', { name: 'Sign in' });
  return { api, secureStorage };
}

function submitSignIn({ email, password }: typeof credentials) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens the Dashboard after signing in', async () => {
  await renderApp();
  submitSignIn(credentials);
  expect(await screen.findByText('Mendes Transfer')).toBeOnTheScreen();
});

it('keeps the session in secure storage', async () => {
  const { secureStorage } = await renderApp();
  submitSignIn(credentials);
  await screen.findByText('Mendes Transfer');
  expect(secureStorage.setItem).toHaveBeenCalledWith('session', expect.stringContaining('token-'));
});

it('shows an inline message for wrong credentials', async () => {
  await renderApp();
  submitSignIn({ ...credentials, password: 'wrong-password' });
  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
});

it('keeps the form filled when the server is unreachable', async () => {
  const { api } = await renderApp();
  api.isReachable = false;
  submitSignIn(credentials);
  await screen.findByText("Can't connect, try again");
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(credentials.email);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(credentials.password);
});

it('shows a taken email beside its field', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Create a company account' }));
  fireEvent.changeText(await screen.findByLabelText('Company name'), 'Outra Empresa');
  fireEvent.changeText(screen.getByLabelText('Email'), credentials.email);
  fireEvent.changeText(screen.getByLabelText('Password'), credentials.password);
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  expect(await screen.findByText('This email already has an account')).toBeOnTheScreen();
});

it('sends no request for a malformed email', async () => {
  const { api } = await renderApp();
  const adapter = jest.fn(api.adapter);
  httpClient.defaults.adapter = adapter;
  submitSignIn({ ...credentials, email: 'carlos' });
  await waitFor(() => screen.getByText('Enter an email such as name@example.com'));
  expect(adapter).not.toHaveBeenCalled();
});
