import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useCompanyUpdate } from '@/features/company/queries';
import { useIsOnline } from '@/store/connectivity';
import { showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';

export function TrackingRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useCompanyUpdate();

  function saveTracking(shouldEnable: boolean): void {
    // Two requests in flight could be applied in either order.
    if (!update.isPending) {
      update
        .mutateAsync({ tracking_enabled: shouldEnable })
        .then(() => showSuccess(t(`company.tracking.${shouldEnable ? 'on' : 'off'}`)), showError);
    }
  }

  return (
    <ListRow
      leading={<IconTile icon="navigate-outline" tone="success" />}
      title={t('company.tracking.title')}
      subtitle={t(isOnline ? 'company.tracking.description' : 'common.offline.actionBlocked')}
      trailing={
        <Switch
          aria-label={t('company.tracking.title')}
          value={update.isPending ? update.variables.tracking_enabled : isEnabled}
          disabled={!isOnline}
          onValueChange={saveTracking}
        />
      }
    />
  );
}
