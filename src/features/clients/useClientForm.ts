import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { createClient, updateClient } from '@/api/clients';
import type { Client } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { useRecordId } from '@/hooks/useRecordId';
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

/** Edits `client` if it has an id, and otherwise creates one from the given parts. */
export function useClientForm(client: Partial<Client>): ClientForm {
  const newId = useRecordId();
  const form = useForm({
    resolver: zodResolver(clientSchema),
    defaultValues: {
      name: client.name ?? '',
      phone: client.phone ?? '',
      email: client.email ?? '',
      document_id: client.document_id ?? '',
      notes: client.notes ?? '',
    },
  });
  const { mutateAsync } = useRecordMutation(
    'client',
    (fields: ClientFields) =>
      client.id ? updateClient(client.id, fields) : createClient({ id: newId, ...fields }),
    getClientKey,
  );
  return { form, save: mutateAsync };
}
