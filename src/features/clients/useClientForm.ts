import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { createClient, fetchClient, updateClient } from '@/api/clients';
import { createOrUpdate } from '@/api/createOrUpdate';
import type { Client } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { editResetOptions } from '@/components/form/editResetOptions';
import { useRecordId } from '@/hooks/useRecordId';
import { applyChangedFields } from '@/utils/changedFields';
import { optionalText, requiredText } from '@/utils/fieldSchemas';

import { getClientKey } from './queries';

const clientSchema = z.object({
  name: requiredText,
  phone: requiredText,
  email: optionalText,
  document_id: optionalText,
  notes: optionalText,
});

type ClientFields = z.output<typeof clientSchema>;

export interface ClientForm {
  form: UseFormReturn<z.input<typeof clientSchema>, unknown, ClientFields>;
  save(fields: ClientFields): Promise<Client>;
}

function toClientValues(client: Partial<Client>): z.input<typeof clientSchema> {
  return {
    name: client.name ?? '',
    phone: client.phone ?? '',
    email: client.email ?? '',
    document_id: client.document_id ?? '',
    notes: client.notes ?? '',
  };
}

/** Edits `client` if it has an id, and otherwise creates one from the given parts. */
export function useClientForm(client: Partial<Client>): ClientForm {
  const newId = useRecordId();
  const values = toClientValues(client);
  const form = useForm({
    resolver: zodResolver(clientSchema),
    values,
    resetOptions: editResetOptions,
  });

  async function saveClient(fields: ClientFields): Promise<Client> {
    if (!client.id) {
      return createOrUpdate(createClient, updateClient, newId, fields);
    }
    const latestFields = clientSchema.parse(toClientValues(await fetchClient(client.id)));
    return updateClient(
      client.id,
      applyChangedFields(clientSchema.parse(values), fields, latestFields),
    );
  }

  const { mutateAsync } = useRecordMutation('client', saveClient, getClientKey);
  return { form, save: mutateAsync };
}
