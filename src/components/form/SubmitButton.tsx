import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/store/connectivity';

import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../Notice';

/** The error of a submit that belongs to no field. */
export function RootError({ errors }: { errors: FieldErrors }): ReactElement | null {
  const { root } = errors;
  useAnnouncement(root?.message);
  if (!root?.message) {
    return null;
  }
  const icon = root.type === 'no_connection' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <Notice tone="error" icon={icon} title={root.message} />;
}

/** A button that writes to the server. While offline it is disabled, and says why. */
export function SubmitButton({ disabled, ...buttonProps }: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm">
      {!isOnline && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('common.offline.saveBlocked')}
        </AppText>
      )}
      <Button disabled={disabled || !isOnline} {...buttonProps} />
    </Column>
  );
}
