import { describeAmountField } from '@/testing/describeAmountField';

import {
  bookingSchema,
  getChangedFields,
  toBookingValues,
  type BookingValues,
} from './bookingSchema';

const initialValues = toBookingValues({
  client_id: 'client-1',
  pickup_address: 'GRU Airport',
  dropoff_address: 'Alameda Santos, 2233',
  pickup_at: '2027-02-01T02:59:30Z',
  price_cents: 30_000,
});

function parseBooking(values: Partial<BookingValues>) {
  return bookingSchema.safeParse({ ...initialValues, ...values });
}

describeAmountField(
  'booking price',
  (input) => parseBooking({ price_cents: input }).data?.price_cents ?? null,
);

it('accepts a price of zero', () => {
  expect(parseBooking({ price_cents: '0' }).data?.price_cents).toBe(0);
});

it.each(['12085', '12.085', '12,085', ' 12085 km'])('reads the odometer %j as 12085', (input) => {
  expect(parseBooking({ odometer_start: input }).data?.odometer_start).toBe(12_085);
});

it('refuses a fractional odometer reading', () => {
  expect(parseBooking({ odometer_start: '120,5' }).error?.issues[0]?.path).toEqual([
    'odometer_start',
  ]);
});

it('refuses an end reading below the start reading', () => {
  const { error } = parseBooking({ odometer_start: '12000', odometer_end: '11990' });
  expect(error?.issues[0]?.path).toEqual(['odometer_end']);
});

it('reads a typed distance with one decimal', () => {
  expect(parseBooking({ distance_km: '85,5' }).data?.distance_km).toBe(85.5);
});

it('drops a typed distance once there is a reading', () => {
  expect(parseBooking({ distance_km: '85', odometer_start: '1' }).data?.distance_km).toBeNull();
});

it.each(['0', '51', '2.5', 'two'])('refuses %j passengers', (passengers) => {
  expect(parseBooking({ passengers }).error?.issues[0]?.message).toBe(
    'Enter a number from 1 to 50',
  );
});

it('sends only the fields that changed', () => {
  const fields = bookingSchema.parse({ ...initialValues, notes: 'Name sign' });
  expect(getChangedFields(initialValues, fields)).toEqual({ notes: 'Name sign' });
});
