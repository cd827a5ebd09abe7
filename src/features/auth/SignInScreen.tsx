import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { signIn } from '@/api/auth';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmailField, PasswordField } from '@/components/form/TextField';
import { Row } from '@/components/Layout';
import { useSubmit } from '@/hooks/useSubmit';
import type { StackScreenProps } from '@/navigation/types';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { currentPassword, emailText } from '@/utils/fieldSchemas';

import { AuthLayout } from './AuthLayout';
import { startSession } from './sessionLifecycle';

const signInSchema = z.object({ email: emailText, password: currentPassword });

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = useSubmit(form, async (values) => startSession(services, await signIn(values)));

  return (
    <AuthLayout
      hasLogo
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      formState={form.formState}
      submit={{ label: t('auth.signIn.submit'), onPress: submit }}
      secondaryAction={{
        label: t('auth.signIn.forgotPassword'),
        onPress: () => navigation.navigate('PasswordReset', { email: form.getValues('email') }),
      }}
      footer={
        <>
          <Button
            variant="outlined"
            label={t('auth.signIn.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Row wrap justify="center" style={styles.driverPrompt}>
            <AppText variant="detail" color="textTertiary">
              {t('auth.signIn.driverPrompt')}
            </AppText>
            <Button
              variant="text"
              label={t('auth.signIn.join')}
              onPress={() => navigation.navigate('Join')}
            />
          </Row>
        </>
      }
    >
      <EmailField control={form.control} name="email" label={t('auth.email')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ driverPrompt: { gap: 0 } });
