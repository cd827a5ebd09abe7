import * as z from 'zod';

import type { Company } from '@/api/types';
import { optionalText, requiredText } from '@/utils/fieldSchemas';

import { formatTaxId } from './taxId';

export const profileSchema = z.object({
  name: requiredText,
  tax_id: z.string().trim().transform(formatTaxId),
  address: z.string().trim(),
  pix_key: optionalText,
});

type ProfileValues = z.input<typeof profileSchema>;

export function toProfileValues(
  company: Pick<Company, 'name' | 'tax_id' | 'address' | 'pix_key'>,
): ProfileValues {
  return {
    name: company.name,
    tax_id: formatTaxId(company.tax_id),
    address: company.address,
    pix_key: company.pix_key ?? '',
  };
}
