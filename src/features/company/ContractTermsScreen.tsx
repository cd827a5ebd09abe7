import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import type { Company } from '@/api/types';
import { Button } from '@/components/Button';
import { editResetOptions } from '@/components/form/editResetOptions';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { typography } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { requestConfirmation } from '@/store/confirmation';
import { showSuccess } from '@/store/snackbar';
import { requiredText } from '@/utils/fieldSchemas';

import { getContractTerms, getStandardTerms, toStoredTerms } from './contractTerms';
import { useCompany, useCompanyUpdate } from './queries';

const termsSchema = z.object({ contract_terms: requiredText.transform(toStoredTerms) });

export function ContractTermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={useCompany()}
      variant="form"
      title={t('company.terms.title')}
      skeleton={['card', 'card']}
    >
      {(company) => <TermsForm company={company} />}
    </QueryScreen>
  );
}

function TermsForm({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(termsSchema),
    values: { contract_terms: getContractTerms(company) },
    resetOptions: editResetOptions,
  });
  const { control, formState } = form;
  const isStandard = useWatch({ control, name: 'contract_terms' }) === getStandardTerms();
  const termsKind = isStandard ? 'standard' : 'custom';
  const leaveForm = useDiscardGuard(formState);
  const update = useCompanyUpdate();
  const submit = useSubmit(form, async (fields) => {
    await update.mutateAsync(fields);
    showSuccess(t('company.terms.saved'));
    leaveForm();
  });

  async function restoreAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('company.terms.restoreTitle'),
      message: t('company.terms.restoreMessage'),
      confirmLabel: t('company.terms.restore'),
    });
    if (isConfirmed) {
      form.setValue('contract_terms', getStandardTerms(), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <FormScreen
      title={t('company.terms.title')}
      subtitle={t(`company.terms.${termsKind}`)}
      formState={formState}
      submit={{ label: t('common.save'), onPress: submit }}
    >
      <Notice
        tone="accent"
        icon="document-text-outline"
        title={t('company.terms.noticeTitle')}
        message={t('company.terms.noticeMessage')}
      />
      <TextField
        multiline
        control={control}
        name="contract_terms"
        label={t('company.terms.label')}
        style={styles.editor}
      />
      {!isStandard && (
        <Button
          variant="text"
          icon="refresh"
          label={t('company.terms.restore')}
          onPress={restoreAfterConfirmation}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // The height is fixed, so that long terms scroll inside the field and its error stays in view.
  editor: { height: 440, lineHeight: typography.body.lineHeight },
});
