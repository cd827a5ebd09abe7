import { t } from 'i18next';
import * as z from 'zod';

import { optionalOdometer, withMessage } from '@/utils/fieldSchemas';

const requiredOdometer = optionalOdometer.pipe(
  z.number({ error: () => t('trips.odometerRequired') }),
);

export type OdometerName = 'odometer_start' | 'odometer_end';
export type OdometerValues = Partial<Record<OdometerName, string>>;
export type OdometerReadings = Partial<Record<OdometerName, number>>;
type OdometerSchema = z.ZodType<OdometerReadings, OdometerValues>;

export const startSchema: OdometerSchema = z.object({ odometer_start: requiredOdometer });

export function createFinishSchema(startKm: number | null): OdometerSchema {
  const isInOrder = (endKm: number): boolean => endKm >= (startKm ?? 0);
  return z.object({
    odometer_end: requiredOdometer.refine(isInOrder, withMessage('odometer_order')),
  });
}
