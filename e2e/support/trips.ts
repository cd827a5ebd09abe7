import type { Page } from '@playwright/test';

import type { Schemas } from '../../dev/api/apiClient';
import type { ApiOperator } from '../../dev/api/ApiOperator';
import type { ApiUser } from '../../dev/api/ApiUser';
import { expect } from './fixtures';
import { fillFields, getButton, pressButton } from './screens';

export interface Assignment {
  driverId: string;
  driver: ApiUser;
  booking: Schemas['BookingDetail'];
}

/** Creates a driver with a login, and a booking assigned to that driver. */
export async function assignTrip(
  operator: ApiOperator,
  fields: Partial<Schemas['BookingInput']> = {},
): Promise<Assignment> {
  const { id: driverId } = await operator.createDriver();
  const driver = await operator.createDriverLogin(driverId);
  const booking = await operator.createBooking({ driver_id: driverId, ...fields });
  return { driverId, driver, booking };
}

/** An assigned trip that started at 12000 km, in a company with tracking on. */
export async function createTrackedTrip(
  operator: ApiOperator,
  fields: Partial<Schemas['BookingInput']> = {},
): Promise<Assignment> {
  await operator.updateCompany({ tracking_enabled: true });
  const assignment = await assignTrip(operator, fields);
  await assignment.driver.changeStatus(assignment.booking.id, 'in_progress', {
    odometer_start: 12_000,
  });
  return assignment;
}

/** From the driver's Dashboard, starts the next trip at 12000 km. */
export async function startNextTrip(page: Page): Promise<void> {
  await pressButton(page, 'Open trip');
  await fillFields(page, { 'Start odometer': '12000' });
  await pressButton(page, 'Start trip');
  await expect(getButton(page, 'Finish trip')).toBeVisible();
}

export async function finishTrip(page: Page, endOdometerText: string): Promise<void> {
  await fillFields(page, { 'End odometer': endOdometerText });
  await pressButton(page, 'Finish trip');
}
