import '@/i18n';

import { changeLanguage } from 'i18next';

import { describeAmountField } from '@/testing/describeAmountField';

import { expenseSchema, getExpenseValues, getNewExpenseValues } from './expenseSchema';

function parseForm(values = {}) {
  return expenseSchema.safeParse({ ...getNewExpenseValues(), amount_cents: '150', ...values });
}

describeAmountField(
  'expense amount',
  (input) => parseForm({ amount_cents: input }).data?.amount_cents ?? null,
);

describe.each(['en', 'pt-BR'])('expenseSchema in %s', (language) => {
  beforeEach(() => changeLanguage(language));

  it('leaves an expense unchanged when its form is saved without edits', () => {
    const fields = {
      amount_cents: 125_000,
      category: 'toll',
      spent_at: '2027-02-01',
      description: 'Rodoanel',
      booking_id: 'booking-1',
    } as const;

    const values = getExpenseValues({ ...fields, id: 'expense-1', booking_code: 'TR-0001' });

    expect(expenseSchema.parse(values)).toEqual(fields);
  });
});

describe('expenseSchema', () => {
  beforeEach(() => changeLanguage('en'));

  it('rejects an amount of zero', () => {
    expect(parseForm({ amount_cents: '0' }).error?.issues).toMatchObject([
      { path: ['amount_cents'], message: 'Enter an amount above zero' },
    ]);
  });

  it('outputs a null booking_id when no booking is linked', () => {
    expect(parseForm().data?.booking_id).toBeNull();
  });
});
