import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/api/types';
import { editResetOptions } from '@/components/form/editResetOptions';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { QueryScreen } from '@/components/QueryScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { showSuccess } from '@/store/snackbar';
import { pickChangedFields } from '@/utils/changedFields';

import { LogoCard } from './LogoCard';
import { profileSchema, toProfileValues } from './profileSchema';
import { useCompany, useCompanyUpdate } from './queries';
import { formatTaxId } from './taxId';

export function CompanyProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCompany();
  return (
    <QueryScreen
      query={query}
      variant="form"
      title={t('company.profile.title')}
      skeleton={['card', 'rows']}
    >
      {(company) => <ProfileForm company={company} />}
    </QueryScreen>
  );
}

function ProfileForm({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const values = toProfileValues(company);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    values,
    resetOptions: editResetOptions,
  });
  const { control, formState } = form;
  const leaveForm = useDiscardGuard(formState);
  const update = useCompanyUpdate();
  const submit = useSubmit(form, async (fields) => {
    await update.mutateAsync(pickChangedFields(profileSchema.parse(values), fields));
    showSuccess(t('company.profile.saved'));
    leaveForm();
  });

  return (
    <FormScreen
      title={t('company.profile.title')}
      formState={formState}
      submit={{ label: t('common.save'), onPress: submit }}
    >
      <LogoCard company={company} />
      <TextField
        control={control}
        name="name"
        label={t('auth.signUp.companyName')}
        icon="business-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TextField
        control={control}
        name="tax_id"
        label={t('company.profile.taxId')}
        hint={t('company.profile.taxIdHint')}
        icon="id-card-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onBlur={() =>
          form.setValue('tax_id', formatTaxId(form.getValues('tax_id')), { shouldDirty: true })
        }
      />
      <TextField
        multiline
        control={control}
        name="address"
        label={t('company.profile.address')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <TextField
        isOptional
        control={control}
        name="pix_key"
        label={t('company.profile.pixKey')}
        hint={t('company.profile.pixKeyHint')}
        icon="key-outline"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
