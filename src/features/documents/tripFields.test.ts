import '@/i18n';

import type { Booking } from '@/api/types';

import { getDriverFields, getServiceFields } from './tripFields';

function getValues(vehicle: string) {
  const booking = {
    passengers: 2,
    vehicle,
    driver_vehicle: 'Toyota Corolla',
    driver_plate: 'FTR4B21',
  } as Booking;
  return [...getServiceFields(booking), ...getDriverFields(booking)].map(({ value }) => value);
}

it.each(['Toyota Corolla', 'corolla'])(
  "states the driver's vehicle once when the booking's is %s",
  (vehicle) => {
    expect(getValues(vehicle).filter((value) => /corolla/i.test(value))).toEqual([
      'Toyota Corolla · FTR4B21',
    ]);
  },
);

it("states a booking's vehicle that differs from the driver's", () => {
  expect(getValues('Armoured sedan')).toContain('Armoured sedan');
});
