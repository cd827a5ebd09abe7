import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneField, TextField } from '@/components/form/TextField';

import type { ClientForm } from './useClientForm';

export function RequiredClientFields({ form }: Pick<ClientForm, 'form'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('clients.fields.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <PhoneField control={form.control} name="phone" label={t('clients.fields.phone')} />
    </>
  );
}
