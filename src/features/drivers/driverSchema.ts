import * as z from 'zod';

import { requiredChoice, requiredText } from '@/utils/fieldSchemas';

export const driverSchema = z.object({
  name: requiredText,
  phone: requiredText,
  licence_no: requiredText,
  licence_expiry: requiredChoice,
  vehicle: requiredText,
  plate: requiredText.toUpperCase(),
});

export type DriverFields = z.output<typeof driverSchema>;
