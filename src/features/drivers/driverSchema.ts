import * as z from 'zod';

import { requiredText, withMessage } from '@/utils/fieldSchemas';

export const driverSchema = z.object({
  name: requiredText,
  phone: requiredText,
  licence_no: requiredText,
  licence_expiry: z.string().min(1, withMessage('required')),
  vehicle: requiredText,
  plate: requiredText.toUpperCase(),
});

export type DriverFields = z.output<typeof driverSchema>;
