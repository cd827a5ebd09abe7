import '@/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Session } from '@/api/types';
import { storageKeys } from '@/constants/storageKeys';
import type { DeviceServices } from '@/services/types';

import { endSession, expireSession, startSession } from './sessionLifecycle';

const services = {
  secureStorage: { setItem: jest.fn(), removeItem: jest.fn() },
  fileStorage: { deleteAllDocuments: jest.fn() },
} as unknown as DeviceServices;
const unsentKeys = [storageKeys.pendingPayments, storageKeys.pingQueue];

function createSession(userId: string) {
  return { token: `token-${userId}`, account: { user_id: userId } } as Session;
}

beforeEach(async () => {
  await startSession(services, createSession('carlos'));
  await AsyncStorage.multiSet([storageKeys.queryCache, ...unsentKeys].map((key) => [key, '[]']));
  jest.clearAllMocks();
});

it('leaves nothing in storage after sign-out', async () => {
  await endSession(services);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('erases the cache after a 401', async () => {
  await expireSession(services);
  expect(await AsyncStorage.getItem(storageKeys.queryCache)).toBeNull();
});

it('erases stored PDFs after a 401', async () => {
  await expireSession(services);
  expect(services.fileStorage.deleteAllDocuments).toHaveBeenCalled();
});

it('keeps unsent data after a 401 for the same user', async () => {
  await expireSession(services);
  await startSession(services, createSession('carlos'));
  expect(await AsyncStorage.getAllKeys()).toEqual(expect.arrayContaining(unsentKeys));
});

it('erases unsent data when another user signs in', async () => {
  await expireSession(services);
  await startSession(services, createSession('paulo'));
  expect(await AsyncStorage.getAllKeys()).toEqual([storageKeys.lastUserId]);
});
