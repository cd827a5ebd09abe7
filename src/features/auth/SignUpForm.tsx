import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { signUp } from '@/api/auth';
import type { FieldLabelProps } from '@/components/form/FieldFrame';
import type { TextBoxProps } from '@/components/form/TextBox';
import { EmailField, NewPasswordField, TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { emailText, newPassword, requiredText } from '@/utils/fieldSchemas';

import { AuthLayout } from './AuthLayout';
import { startSession } from './sessionLifecycle';

const signUpSchema = z.object({
  company_name: requiredText.optional(),
  invite_code: requiredText.optional(),
  email: emailText,
  password: newPassword,
});

interface SignUpFormProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  /** An operator names a new company; a driver enters an invite code. */
  companyField: FieldLabelProps & TextBoxProps & { name: 'company_name' | 'invite_code' };
  footer?: ReactNode;
}

export function SignUpForm({
  submitLabel,
  companyField,
  ...layoutProps
}: SignUpFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { [companyField.name]: '', email: '', password: '' },
  });
  useDiscardGuard(form.formState);
  const submit = useSubmit(form, async (values) => startSession(services, await signUp(values)));

  return (
    <AuthLayout
      formState={form.formState}
      submit={{ label: submitLabel, onPress: submit }}
      {...layoutProps}
    >
      <TextField control={form.control} {...companyField} />
      <EmailField control={form.control} name="email" label={t('auth.email')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submit}
      />
    </AuthLayout>
  );
}
