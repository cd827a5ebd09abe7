import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Client } from '@/api/types';
import { Button } from '@/components/Button';
import { RootError, SubmitButton } from '@/components/form/SubmitButton';
import { Column } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/constants/theme';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useSearch } from '@/hooks/useSearch';
import { useSubmit } from '@/hooks/useSubmit';

import { ClientList } from './ClientList';
import { useClients } from './queries';
import { RequiredClientFields } from './RequiredClientFields';
import { useClientForm } from './useClientForm';

interface ClientPickerSheetProps {
  onSelect(client: Client): void;
  onDismiss(): void;
}

/** Chooses a client, or creates one without leaving the form that opened the sheet. */
export function ClientPickerSheet({ onSelect, onDismiss }: ClientPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [newClientName, setNewClientName] = useState<string | null>(null);
  const [hasTypedClient, setHasTypedClient] = useState(false);
  const isCreating = newClientName !== null;

  async function dismissAfterConfirmation(): Promise<void> {
    if (!isCreating || !hasTypedClient || (await confirmDiscard())) {
      onDismiss();
    }
  }

  return (
    <Sheet
      title={t(isCreating ? 'clients.new' : 'clients.choose')}
      hasList={!isCreating}
      onDismiss={dismissAfterConfirmation}
    >
      {isCreating ? (
        <InlineClientForm
          name={newClientName}
          onDirtyChange={setHasTypedClient}
          onSaved={onSelect}
          onCancel={() => setNewClientName(null)}
        />
      ) : (
        <ClientSearch onSelect={onSelect} onCreate={setNewClientName} />
      )}
    </Sheet>
  );
}

interface ClientSearchProps {
  onSelect(client: Client): void;
  onCreate(name: string): void;
}

function ClientSearch({ onSelect, onCreate }: ClientSearchProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useClients(search.term);
  const name = search.text.trim();
  return (
    <>
      <Column gap="sm" style={styles.toolbar}>
        <SearchField label={t('clients.search')} search={search} />
        <Button
          isCompact
          variant="outlined"
          icon="person-add-outline"
          label={name ? t('clients.addNamed', { name }) : t('clients.new')}
          onPress={() => onCreate(name)}
        />
      </Column>
      <ClientList query={query} search={search} onSelect={onSelect} />
    </>
  );
}

interface InlineClientFormProps {
  name: string;
  onDirtyChange(isDirty: boolean): void;
  onSaved(client: Client): void;
  onCancel(): void;
}

function InlineClientForm({
  name,
  onDirtyChange,
  onSaved,
  onCancel,
}: InlineClientFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, save } = useClientForm({ name });
  const { errors, isDirty, isSubmitting } = form.formState;
  const submit = useSubmit(form, async (fields) => onSaved(await save(fields)));

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  return (
    <>
      <RequiredClientFields form={form} />
      <RootError errors={errors} />
      <Column gap="xs">
        <SubmitButton label={t('clients.add')} isLoading={isSubmitting} onPress={submit} />
        <Button variant="text" label={t('clients.backToList')} onPress={onCancel} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
