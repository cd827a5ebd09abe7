import '@/i18n';

import { changeLanguage } from 'i18next';

import { languages } from '@/i18n/language';

import { cases } from './amountInputCases.json';

/** Runs every amount input case against a field. `parseField` returns null for a refused text. */
export function describeAmountField(
  fieldName: string,
  parseField: (input: string) => number | null,
): void {
  describe.each(languages)(`${fieldName} in %s`, (language) => {
    beforeAll(() => changeLanguage(language));
    afterAll(() => changeLanguage('en'));

    it.each(cases.filter(({ locale }) => !locale || locale === language))(
      'reads $input as $expected_cents',
      ({ input, expected_cents: expectedCents }) => {
        expect(parseField(input)).toBe(expectedCents);
      },
    );
  });
}
