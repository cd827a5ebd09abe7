import * as SecureStore from 'expo-secure-store';

import { expoSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('stores a value for this device only', async () => {
  await expoSecureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'this-device-only',
  });
});

it('reads the value of a key', async () => {
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => `value of ${key}`);

  expect(await expoSecureStorage.getItem('session')).toBe('value of session');
});

it('deletes the value of a key', async () => {
  await expoSecureStorage.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});
