import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { deleteAccount } from '@/api/auth';
import type { Account } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/TextField';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { endSession } from '@/features/auth/sessionLifecycle';
import { useAccount } from '@/features/auth/useAccount';
import { useSubmit } from '@/hooks/useSubmit';
import type { company } from '@/i18n/en/company';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { requestConfirmation } from '@/store/confirmation';
import { showSuccess } from '@/store/snackbar';
import { currentPassword } from '@/utils/fieldSchemas';

const deletionSchema = z.object({ password: currentPassword });

interface RemovedItem {
  key: keyof typeof company.deletion.items;
  icon: IconName;
}

const removedItems: Record<Account['role'], RemovedItem[]> = {
  operator: [
    { key: 'records', icon: 'calendar-outline' },
    { key: 'money', icon: 'wallet-outline' },
    { key: 'files', icon: 'document-text-outline' },
    { key: 'logins', icon: 'people-outline' },
  ],
  driver: [{ key: 'ownLogin', icon: 'person-outline' }],
};

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const { role, email, company_name: companyName } = useAccount();
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { password: '' } });
  const consequence = t(`company.deletion.consequences.${role}`, { company: companyName });
  const submit = useSubmit(form, async ({ password }) => {
    const isConfirmed = await requestConfirmation({
      title: t('company.deletion.confirmTitle'),
      message: consequence,
      confirmLabel: t('company.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(password);
      await endSession(services);
      showSuccess(t('company.deletion.success'));
    }
  });

  return (
    <FormScreen
      title={t('company.deletion.title')}
      subtitle={email}
      formState={form.formState}
      submit={{ label: t('company.deletion.submit'), variant: 'destructive', onPress: submit }}
    >
      <Notice
        tone="error"
        icon="warning-outline"
        title={t('company.deletion.warning')}
        message={consequence}
      />
      <RowGroup>
        {removedItems[role].map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone="error" />}
            title={t(`company.deletion.items.${key}.title`)}
            subtitle={t(`company.deletion.items.${key}.detail`)}
          />
        ))}
      </RowGroup>
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('company.deletion.passwordHint')}
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
