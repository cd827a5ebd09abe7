import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';

import { SignUpForm } from './SignUpForm';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignUpForm
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      submitLabel={t('auth.signUp.submit')}
      companyField={{
        name: 'company_name',
        label: t('auth.signUp.companyName'),
        hint: t('auth.signUp.companyNameHint'),
        icon: 'business-outline',
        autoComplete: 'organization',
        autoCapitalize: 'words',
      }}
      footer={
        <AppText variant="caption" color="textTertiary" align="center">
          {t('auth.signUp.responsibility')}
        </AppText>
      }
    />
  );
}
