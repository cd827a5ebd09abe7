import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { t } from 'i18next';

/** Version 2 also covers the alphanumeric CNPJ. */
const cnpjOptions = { version: 2 } as const;

/** Punctuates a valid CPF or CNPJ. Other text is unchanged, as a mask would drop characters. */
export function formatTaxId(text: string): string {
  if (isValidCnpj(text, cnpjOptions)) {
    return formatCnpj(text, cnpjOptions);
  }
  return isValidCpf(text) ? formatCpf(text) : text;
}

/** "CPF 529.982.247-25" or "CNPJ 11.444.777/0001-61"; null while the stored `taxId` is empty. */
export function describeTaxId(taxId: string): string | null {
  if (taxId === '') {
    return null;
  }
  const kind = isValidCnpj(taxId, cnpjOptions) ? 'cnpj' : 'cpf';
  return t(`company.taxIds.${kind}`, { number: formatTaxId(taxId) });
}
