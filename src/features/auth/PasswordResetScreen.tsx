import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { confirmPasswordReset, requestPasswordReset } from '@/api/auth';
import { EmailField, NewPasswordField, TextField } from '@/components/form/TextField';
import { useGoBackIfFocused } from '@/hooks/useGoBackIfFocused';
import { useSubmit } from '@/hooks/useSubmit';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';
import { emailText, newPassword, requiredText } from '@/utils/fieldSchemas';

import { AuthLayout } from './AuthLayout';

const emailSchema = z.object({ email: emailText });
const newPasswordSchema = z.object({ code: requiredText, new_password: newPassword });

export function PasswordResetScreen({ route }: StackScreenProps<'PasswordReset'>): ReactElement {
  const goBackIfFocused = useGoBackIfFocused();
  const [request, setRequest] = useState({ email: route.params.email, isSent: false });
  return request.isSent ? (
    <NewPasswordStep
      email={request.email}
      onResend={() => setRequest({ ...request, isSent: false })}
      onChanged={goBackIfFocused}
    />
  ) : (
    <EmailStep email={request.email} onSent={(email) => setRequest({ email, isSent: true })} />
  );
}

function EmailStep({
  email,
  onSent,
}: {
  email: string;
  onSent(email: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(emailSchema), defaultValues: { email } });
  const submit = useSubmit(form, async (values) => {
    await requestPasswordReset(values.email);
    onSent(values.email);
  });

  return (
    <AuthLayout
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      formState={form.formState}
      submit={{ label: t('auth.reset.sendCode'), onPress: submit }}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={submit}
      />
    </AuthLayout>
  );
}

interface NewPasswordStepProps {
  email: string;
  onResend(): void;
  onChanged(): void;
}

function NewPasswordStep({ email, onResend, onChanged }: NewPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { code: '', new_password: '' },
  });
  const submit = useSubmit(form, async (values) => {
    await confirmPasswordReset({ email, ...values });
    showSuccess(t('auth.reset.success'));
    onChanged();
  });

  return (
    <AuthLayout
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.codeSent', { email })}
      formState={form.formState}
      submit={{ label: t('auth.reset.submit'), onPress: submit }}
      secondaryAction={{ label: t('auth.reset.resend'), onPress: onResend }}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField
        control={form.control}
        name="new_password"
        label={t('auth.newPassword')}
        onSubmitEditing={submit}
      />
    </AuthLayout>
  );
}
