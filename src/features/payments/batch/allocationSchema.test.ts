import { describeAmountField } from '@/testing/describeAmountField';
import { MAX_AMOUNT_CENTS } from '@/utils/money';

import { createAllocationSchema } from './allocationSchema';

describeAmountField(
  'allocation amount',
  (amount) => createAllocationSchema(MAX_AMOUNT_CENTS).safeParse({ amount }).data?.amount ?? null,
);

it('refuses an amount above the balance of the booking', () => {
  const { error } = createAllocationSchema(40_000).safeParse({ amount: '400,01' });
  expect(error?.issues[0]?.message).toBe('Amount exceeds balance');
});
