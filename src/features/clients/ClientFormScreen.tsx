import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/api/types';
import { FormScreen } from '@/components/form/FormScreen';
import { EmailField, TextField } from '@/components/form/TextField';
import { QueryScreen } from '@/components/QueryScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';

import { useClient } from './queries';
import { RequiredClientFields } from './RequiredClientFields';
import { useClientForm } from './useClientForm';

export function ClientFormScreen({
  navigation,
  route,
}: StackScreenProps<'ClientForm'>): ReactElement {
  return route.params ? (
    <EditClientForm clientId={route.params.clientId} onSaved={() => navigation.goBack()} />
  ) : (
    <FullClientForm onSaved={({ id }) => navigation.replace('ClientDetail', { clientId: id })} />
  );
}

function EditClientForm({
  clientId,
  onSaved,
}: {
  clientId: string;
  onSaved(): void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useClient(clientId);
  return (
    <QueryScreen query={query} variant="form" title={t('clients.edit')} skeleton={['card']}>
      {(client) => <FullClientForm client={client} onSaved={onSaved} />}
    </QueryScreen>
  );
}

interface FullClientFormProps {
  client?: Client;
  onSaved(client: Client): void;
}

function FullClientForm({ client, onSaved }: FullClientFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, save } = useClientForm(client ?? {});
  const leaveForm = useDiscardGuard(form.formState);
  const submit = useSubmit(form, async (fields) => {
    const savedClient = await save(fields);
    showSuccess(t('clients.saved'));
    leaveForm(() => onSaved(savedClient));
  });

  return (
    <FormScreen
      title={t(client ? 'clients.edit' : 'clients.new')}
      formState={form.formState}
      submit={{ label: t('common.save'), onPress: submit }}
    >
      <RequiredClientFields form={form} />
      <EmailField
        isOptional
        control={form.control}
        name="email"
        label={t('clients.fields.email')}
        autoComplete="off"
      />
      <TextField
        isOptional
        control={form.control}
        name="document_id"
        label={t('clients.fields.documentId')}
        hint={t('clients.fields.documentIdHint')}
        icon="id-card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        isOptional
        multiline
        control={form.control}
        name="notes"
        label={t('clients.fields.notes')}
      />
    </FormScreen>
  );
}
