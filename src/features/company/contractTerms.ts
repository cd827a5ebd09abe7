import { t } from 'i18next';

import type { Company } from '@/api/types';

export function getStandardTerms(): string {
  return t('company.terms.standardText');
}

export function getContractTerms(company: Pick<Company, 'contract_terms'>): string {
  return company.contract_terms || getStandardTerms();
}

/** The standard terms are stored as an empty text, so that they keep following the language. */
export function toStoredTerms(text: string): string {
  return text === getStandardTerms() ? '' : text;
}
