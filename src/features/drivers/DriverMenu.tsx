import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteDriver } from '@/api/drivers';
import type { Driver } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { ActionMenu } from '@/components/ActionMenu';
import { useGoBackIfFocused } from '@/hooks/useGoBackIfFocused';
import { requestConfirmation } from '@/store/confirmation';
import { showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';

import { useDriverActivation } from './queries';

/** A driver with bookings is deactivated instead of deleted. */
export function DriverMenu({ driver }: { driver: Driver }): ReactElement | null {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const activation = useDriverActivation(driver.id);
  const deletion = useRecordMutation('driver', deleteDriver);
  const removal = driver.has_bookings ? 'deactivation' : 'deletion';

  async function removeDriver(): Promise<'deleted' | 'deactivated'> {
    if (removal === 'deactivation') {
      await activation.mutateAsync(false);
      return 'deactivated';
    }
    // The server deactivates instead if a booking was assigned in the meantime.
    return (await deletion.mutateAsync(driver.id)).outcome;
  }

  async function removeAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`drivers.${removal}.title`, { name: driver.name }),
      message: t(`drivers.${removal}.message`),
      confirmLabel: t(`drivers.${removal}.action`),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const outcome = await removeDriver();
    if (outcome === 'deleted') {
      goBackIfFocused();
    }
    showSuccess(t(`drivers.outcomes.${outcome}`));
  }

  if (removal === 'deactivation' && !driver.active) {
    return null;
  }
  return (
    <ActionMenu
      title={driver.name}
      actions={[
        {
          label: t(`drivers.${removal}.action`),
          icon: removal === 'deletion' ? 'trash-outline' : 'pause-circle-outline',
          tone: 'error',
          isWrite: true,
          onPress: () => removeAfterConfirmation().catch(showError),
        },
      ]}
    />
  );
}
