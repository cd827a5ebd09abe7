import { useTranslation } from 'react-i18next';

import { revokeSession } from '@/api/auth';
import { usePendingPaymentStore } from '@/features/payments/pending/pendingPaymentStore';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { requestConfirmation } from '@/store/confirmation';

import { endSession } from './sessionLifecycle';

/** Returns a function that asks for confirmation and signs out. It also works offline. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const pendingCount = usePendingPaymentStore((state) => state.payments.length);

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message:
        pendingCount > 0
          ? t('auth.signOut.pendingMessage', { count: pendingCount })
          : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.confirm'),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) {
      // If this request fails, the token is erased all the same and the server expires the session.
      revokeSession().catch(() => undefined);
      await endSession(services);
    }
  };
}
