import type { Language } from '@/i18n/language';
import { languages } from '@/i18n/language';

import { formatAmount, formatMoney, MAX_AMOUNT_CENTS, parseAmount } from './money';

describe('parseAmount', () => {
  it.each([
    ['', 'required'],
    ['-5', 'amount_negative'],
    ['1,250', 'amount_ambiguous'],
    ['0,505', 'amount_too_precise'],
    ['10000000', 'amount_too_large'],
    ['1.234.56', 'amount_invalid'],
    ['12.34,56', 'amount_invalid'],
    ['1 5', 'amount_invalid'],
    [',', 'amount_invalid'],
  ])('names the cause for %j', (input, error) => {
    expect(parseAmount(input, 'pt-BR')).toEqual({ error });
  });

  it.each([
    ['1 250,00', 125_000],
    ['r$ 50', 5_000],
    ['1,234,567', 123_456_700],
  ])('reads the pasted text %j', (input, cents) => {
    expect(parseAmount(input, 'pt-BR')).toEqual({ cents });
  });

  it.each(languages)('reads back what a field shows in %s', (language) => {
    for (const cents of [0, 1, 1_999, 100_000, 125_000, 123_456_789, MAX_AMOUNT_CENTS]) {
      expect(parseAmount(formatAmount(cents, language), language)).toEqual({ cents });
    }
  });
});

it.each<[number, Language, string]>([
  [123_456_789, 'en', 'R$1,234,567.89'],
  [123_456_789, 'pt-BR', 'R$\u00a01.234.567,89'],
  [5, 'en', 'R$0.05'],
  [-70_000, 'en', '−R$700.00'],
])('formats %i cents in %s as %s', (cents, language, expectedText) => {
  expect(formatMoney(cents, language)).toBe(expectedText);
});
