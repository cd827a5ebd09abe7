import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';

import type { Session } from '@/api/types';
import { storageKeys } from '@/constants/storageKeys';
import { erasePendingPayments } from '@/features/payments/pending/pendingPaymentStore';
import type { DeviceServices } from '@/services/types';
import { resolveConfirmation } from '@/store/confirmation';
import { useSessionStore } from '@/store/session';
import { dismissSnackbar, showFailure } from '@/store/snackbar';

type SessionServices = Pick<DeviceServices, 'secureStorage' | 'fileStorage'>;

export async function restoreSession({ secureStorage }: SessionServices): Promise<void> {
  const storedSession = await secureStorage.getItem(storageKeys.session);
  const session: Session | null = JSON.parse(storedSession ?? 'null');
  if (session) {
    await claimUnsentData(session);
  }
  useSessionStore.setState({ session });
}

export async function startSession(services: SessionServices, session: Session): Promise<void> {
  await claimUnsentData(session);
  await services.secureStorage.setItem(storageKeys.session, JSON.stringify(session));
  dismissSnackbar();
  useSessionStore.setState({ session });
}

/** After a 401. Unconfirmed payments and queued pings wait for the same user to sign in again. */
export async function expireSession(services: SessionServices): Promise<void> {
  await eraseSession(services);
  showFailure(t('errors.unauthorized'));
}

/** After sign-out or account deletion: nothing of the account stays on the device. */
export async function endSession(services: SessionServices): Promise<void> {
  await eraseSession(services);
  await eraseUnsentData();
}

async function eraseSession({ secureStorage, fileStorage }: SessionServices): Promise<void> {
  useSessionStore.setState({ session: null });
  resolveConfirmation(false);
  dismissSnackbar();
  await Promise.all([
    secureStorage.removeItem(storageKeys.session),
    AsyncStorage.removeItem(storageKeys.queryCache),
    fileStorage.deleteAllDocuments(),
  ]);
}

/** Erases the unsent data of any other user, and records the new owner. */
async function claimUnsentData({ account }: Session): Promise<void> {
  if ((await AsyncStorage.getItem(storageKeys.lastUserId)) !== account.user_id) {
    await eraseUnsentData();
    await AsyncStorage.setItem(storageKeys.lastUserId, account.user_id);
  }
}

async function eraseUnsentData(): Promise<void> {
  await erasePendingPayments();
  await AsyncStorage.multiRemove([storageKeys.pingQueue, storageKeys.lastUserId]);
}
