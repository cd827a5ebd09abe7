import type { ApiAddress, Schemas } from '../api/apiClient';
import { ApiOperator } from '../api/ApiOperator';
import type { ApiUser } from '../api/ApiUser';
import { getRelativeDate, toInstant } from '../api/calendar';
import { CLIENTS, COMPANY, DRIVERS, ROUTES, type ClientKey, type DriverKey } from './catalog';
import { planPastBookings, planPastExpenses } from './history';
import { getTestLogins } from './logins';
import { BATCH_PAYMENT, FEATURED_BOOKINGS, type BookingPlan } from './plans';

const INITIAL_ODOMETER_KM = 42_000;
const DAILY_DISTANCE_KM = 190;
const MIN_TOLL_DISTANCE_KM = 70;
const TOLL_CENTS_PER_KM = 40;

export interface SeededCompany {
  operator: ApiOperator;
  driver: ApiUser;
  clients: Record<ClientKey, Schemas['Client']>;
  drivers: Record<DriverKey, Schemas['Driver']>;
}

async function createRecords<Key extends string, Input, Output>(
  inputs: Record<Key, Input>,
  createRecord: (input: Input) => Promise<Output>,
): Promise<Record<Key, Output>> {
  const entries = Object.entries<Input>(inputs).map(async ([key, input]) => [
    key,
    await createRecord(input),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function createBooking(
  { operator, clients, drivers }: SeededCompany,
  plan: BookingPlan,
): Promise<Schemas['BookingDetail']> {
  const { distanceKm, ...route } = ROUTES[plan.route];
  const driver = plan.driver && drivers[plan.driver];
  const odometerStart = INITIAL_ODOMETER_KM + plan.dayOffset * DAILY_DISTANCE_KM;
  const hasStarted = plan.status === 'completed' || plan.status === 'in_progress';
  return operator.createBooking({
    ...route,
    client_id: clients[plan.client].id,
    driver_id: driver?.id,
    vehicle: driver?.vehicle,
    pickup_at: toInstant(getRelativeDate(plan.dayOffset), plan.time),
    passengers: plan.passengers,
    notes: plan.notes,
    odometer_start: hasStarted ? odometerStart : undefined,
    odometer_end: plan.status === 'completed' ? odometerStart + distanceKm : undefined,
  });
}

/** Payments come before the status, because a cancelled booking accepts none. */
async function createBookingActivity(
  { operator, driver }: SeededCompany,
  plan: BookingPlan,
  booking: Schemas['BookingDetail'],
): Promise<void> {
  for (const { dayOffset, method, amountCents, note, isVoided } of plan.payments ?? []) {
    const payment = await operator.createPayment({
      booking_id: booking.id,
      amount_cents: amountCents ?? booking.price_cents,
      paid_at: getRelativeDate(dayOffset),
      method,
      note,
    });
    if (isVoided) await operator.voidPayment(payment.id);
  }

  if (plan.status !== 'scheduled') await operator.changeStatus(booking.id, plan.status);
  if (plan.status === 'in_progress') await driver.createPing(booking.id);

  const { distanceKm } = ROUTES[plan.route];
  if (plan.status === 'completed' && distanceKm >= MIN_TOLL_DISTANCE_KM) {
    await operator.createExpense({
      booking_id: booking.id,
      category: 'toll',
      amount_cents: distanceKm * TOLL_CENTS_PER_KM,
      spent_at: getRelativeDate(plan.dayOffset),
      description: 'Pedágio, ida e volta',
    });
  }
}

async function createBookings(company: SeededCompany): Promise<void> {
  // Sequential creation in pickup order makes booking codes ascend with the dates.
  const plans = [...planPastBookings(), ...FEATURED_BOOKINGS].sort(
    (first, second) => first.dayOffset - second.dayOffset || first.time.localeCompare(second.time),
  );
  const allocations: Schemas['PaymentBatchInput']['allocations'] = [];
  for (const plan of plans) {
    const booking = await createBooking(company, plan);
    await createBookingActivity(company, plan, booking);
    if (plan.isInBatch)
      allocations.push({ booking_id: booking.id, amount_cents: booking.price_cents });
  }
  await company.operator.createPaymentBatch({
    allocations,
    paid_at: getRelativeDate(BATCH_PAYMENT.dayOffset),
    note: BATCH_PAYMENT.note,
  });
}

/**
 * Creates Mendes Transfer through the API at `address`, with the logins of
 * `getTestLogins(emailSuffix)`. Rejects with the code `email_taken` if the operator exists.
 */
export async function seedCompany(address: ApiAddress, emailSuffix = ''): Promise<SeededCompany> {
  const logins = getTestLogins(emailSuffix);
  const operator = await ApiOperator.createCompany(address, logins.operator, COMPANY.name);
  await operator.updateCompany(COMPANY);
  const clients = await createRecords<ClientKey, Schemas['ClientInput'], Schemas['Client']>(
    CLIENTS,
    (client) => operator.createClient(client),
  );
  const drivers = await createRecords(DRIVERS, ({ licenceDaysLeft, ...driver }) =>
    operator.createDriver({ ...driver, licence_expiry: getRelativeDate(licenceDaysLeft) }),
  );
  const driver = await operator.createDriverLogin(drivers.paulo.id, logins.driver.email);

  const company = { operator, driver, clients, drivers };
  await createBookings(company);
  for (const expense of planPastExpenses()) await operator.createExpense(expense);
  return company;
}
