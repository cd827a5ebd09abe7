import '@/i18n';

import { getContractTerms, getStandardTerms, toStoredTerms } from './contractTerms';

it('uses the standard terms while the stored text is empty', () => {
  expect(getContractTerms({ contract_terms: '' })).toMatch(/^1\. Service\./);
});

it('stores the standard terms as an empty text', () => {
  expect(toStoredTerms(getStandardTerms())).toBe('');
});

it('stores edited terms in full', () => {
  const editedTerms = `${getStandardTerms()}\n9. Pets are welcome.`;

  expect(toStoredTerms(editedTerms)).toBe(editedTerms);
});
