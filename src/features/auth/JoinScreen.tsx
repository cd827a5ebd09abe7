import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignUpForm } from './SignUpForm';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignUpForm
      title={t('auth.join.title')}
      subtitle={t('auth.join.subtitle')}
      submitLabel={t('auth.join.submit')}
      companyField={{
        name: 'invite_code',
        label: t('auth.join.inviteCode'),
        icon: 'key-outline',
        autoComplete: 'off',
        autoCapitalize: 'characters',
        autoCorrect: false,
      }}
    />
  );
}
