import '@/i18n';

import { describeTaxId, formatTaxId } from './taxId';

describe('formatTaxId', () => {
  it.each([
    ['52998224725', '529.982.247-25'],
    [' 529 982 247 25 ', '529.982.247-25'],
    ['11444777000161', '11.444.777/0001-61'],
    ['12abc34501de35', '12.ABC.345/01DE-35'],
  ])('formats "%s" as %s', (text, expectedText) => {
    expect(formatTaxId(text)).toBe(expectedText);
  });

  it.each(['', '5299822472', '529982247251', '52998224725A', '114447770001619'])(
    'leaves the invalid "%s" as typed',
    (text) => {
      expect(formatTaxId(text)).toBe(text);
    },
  );
});

describe('describeTaxId', () => {
  it.each([
    ['52998224725', 'CPF 529.982.247-25'],
    ['12ABC34501DE35', 'CNPJ 12.ABC.345/01DE-35'],
    ['', null],
  ])('describes "%s" as %s', (taxId, expectedText) => {
    expect(describeTaxId(taxId)).toBe(expectedText);
  });
});
