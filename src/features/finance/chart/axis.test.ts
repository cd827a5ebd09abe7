import '@/i18n';

import { changeLanguage } from 'i18next';

import { createAxis } from './axis';

describe('createAxis', () => {
  beforeEach(() => changeLanguage('en'));

  it.each([
    [0, ['0', '10', '20']],
    [1, ['0', '10', '20']],
    [30_000, ['0', '150', '300']],
    [30_001, ['0', '200', '400']],
    [250_000, ['0', '1.5k', '3k']],
    [1_900_000, ['0', '10k', '20k']],
    [123_456_789, ['0', '800k', '1.6M']],
  ])('labels an axis for %i cents with %j', (cents, expectedLabels) => {
    expect(createAxis([0, cents]).labels).toEqual(expectedLabels);
  });

  it.each([1, 1_999, 2_001, 160_001, 999_999_999, 50_000_000_001])(
    'has a maximum of at least %i cents',
    (cents) => {
      expect(createAxis([cents, 0]).maxCents).toBeGreaterThanOrEqual(cents);
    },
  );

  it('uses the Portuguese decimal separator and suffix', async () => {
    await changeLanguage('pt-BR');

    expect(createAxis([123_456_789]).labels).toEqual(['0', '800k', '1,6mi']);
  });
});
