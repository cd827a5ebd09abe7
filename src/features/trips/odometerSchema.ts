import { t } from 'i18next';
import * as z from 'zod';

import type { DriverBooking, Schemas } from '@/api/types';
import { formatOptionalKilometres } from '@/utils/distance';
import { optionalOdometer, withMessage } from '@/utils/fieldSchemas';

type OdometerName = 'odometer_start' | 'odometer_end';
export type OdometerValues = Partial<Record<OdometerName, string>>;
export type OdometerReadings = Pick<Schemas['StatusChange'], OdometerName>;
type OdometerSchema = z.ZodType<OdometerReadings, OdometerValues>;

const requiredOdometer = optionalOdometer.pipe(
  z.number({ error: () => t('trips.odometerRequired') }),
);

export const startSchema: OdometerSchema = z.object({ odometer_start: requiredOdometer });

/**
 * A trip that the operator started may lack its start reading, and then takes an optional one.
 * A stored start reading is never sent back, so it cannot overwrite the operator's correction.
 */
export function createFinishSchema(storedStartKm: number | null): OdometerSchema {
  return z
    .object({ odometer_start: optionalOdometer.optional(), odometer_end: requiredOdometer })
    .refine(
      ({ odometer_start: start, odometer_end: end }) => end >= (storedStartKm ?? start ?? 0),
      {
        ...withMessage('odometer_order'),
        path: ['odometer_end'],
      },
    )
    .transform((readings) =>
      storedStartKm === null ? readings : { odometer_end: readings.odometer_end },
    );
}

/** Starting has no end field, so a refusal that names the end reading becomes the form's error. */
export function getOdometerValues(trip: DriverBooking, isStarting: boolean): OdometerValues {
  return {
    odometer_start: formatOptionalKilometres(trip.odometer_start),
    ...(!isStarting && { odometer_end: formatOptionalKilometres(trip.odometer_end) }),
  };
}
