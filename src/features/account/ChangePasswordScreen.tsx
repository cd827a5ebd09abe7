import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { changePassword } from '@/api/auth';
import { FormScreen } from '@/components/form/FormScreen';
import { NewPasswordField, PasswordField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useAccount } from '@/features/auth/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { showSuccess } from '@/store/snackbar';
import { currentPassword, newPassword } from '@/utils/fieldSchemas';

const passwordChangeSchema = z.object({
  current_password: currentPassword,
  new_password: newPassword,
});

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const leaveForm = useDiscardGuard(form.formState);
  const submit = useSubmit(form, async (fields) => {
    await changePassword(fields);
    showSuccess(t('company.password.success'));
    leaveForm();
  });

  return (
    <FormScreen
      title={t('company.password.title')}
      subtitle={email}
      formState={form.formState}
      submit={{ label: t('auth.reset.submit'), onPress: submit }}
    >
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('company.password.current')}
        autoComplete="current-password"
      />
      <NewPasswordField
        control={form.control}
        name="new_password"
        label={t('auth.newPassword')}
        onSubmitEditing={submit}
      />
      <Notice
        tone="accent"
        icon="phone-portrait-outline"
        title={t('company.password.noticeTitle')}
        message={t('company.password.noticeMessage')}
      />
    </FormScreen>
  );
}
