import * as z from 'zod';

import { priceCents, withMessage } from '@/utils/fieldSchemas';

/** The amount of a batch that one booking receives: from zero to its `balanceCents`. */
export function createAllocationSchema(
  balanceCents: number,
): z.ZodType<{ amount: number }, { amount: string }> {
  return z.object({
    amount: priceCents.pipe(z.number().max(balanceCents, withMessage('amount_exceeds_balance'))),
  });
}
