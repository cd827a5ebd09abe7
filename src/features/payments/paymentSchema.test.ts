import { describeAmountField } from '@/testing/describeAmountField';

import { getNewPaymentValues, paymentSchema } from './paymentSchema';

function parsePayment(amountText: string) {
  return paymentSchema.safeParse({ ...getNewPaymentValues(0), amount_cents: amountText });
}

describeAmountField('payment amount', (input) => parsePayment(input).data?.amount_cents ?? null);

it('refuses a payment of zero', () => {
  expect(parsePayment('0,00').error?.issues[0]?.message).toBe('Enter an amount above zero');
});

it('defaults to the local date late in the evening', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 31, 22, 30) });
  expect(getNewPaymentValues(100).paid_at).toBe('2027-01-31');
  jest.useRealTimers();
});
