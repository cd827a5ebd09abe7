import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteClient } from '@/api/clients';
import { ApiError } from '@/api/errors';
import type { Client } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { ActionMenu } from '@/components/ActionMenu';
import { useGoBackIfFocused } from '@/hooks/useGoBackIfFocused';
import { requestConfirmation } from '@/store/confirmation';
import { showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';

export function ClientMenu({ client: { id, name } }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const deletion = useRecordMutation('client', deleteClient);

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clients.deletion.title', { name }),
      message: t('clients.deletion.message'),
      confirmLabel: t('clients.deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutateAsync(id);
      goBackIfFocused();
      showSuccess(t('clients.deletion.success'));
    }
  }

  function showDeletionError(error: unknown): void {
    if (error instanceof ApiError && error.body.code === 'client_has_bookings') {
      const count = Number(error.body.params?.booking_count);
      void requestConfirmation({
        title: t('clients.deletion.refusedTitle'),
        message: t('clients.deletion.refusedMessage', { name, count }),
        confirmLabel: t('common.understood'),
        cancelLabel: null,
      });
    } else {
      showError(error);
    }
  }

  return (
    <ActionMenu
      title={name}
      actions={[
        {
          label: t('clients.deletion.action'),
          icon: 'trash-outline',
          tone: 'error',
          isWrite: true,
          onPress: () => deleteAfterConfirmation().catch(showDeletionError),
        },
      ]}
    />
  );
}
