import { allocatePayment, getIncludedCents } from './allocation';

const thirdBooking = { id: 'third', balance_due_cents: 400 };
const bookings = [
  { id: 'first', balance_due_cents: 400 },
  { id: 'second', balance_due_cents: 400 },
  thirdBooking,
];

it('pays the oldest bookings first', () => {
  expect(allocatePayment(500, bookings, {})).toEqual([400, 100, 0]);
});

it('applies no more than each balance', () => {
  expect(allocatePayment(5_000, bookings, {})).toEqual([400, 400, 400]);
});

it('skips a booking that was left out', () => {
  expect(allocatePayment(500, bookings, { first: 0 })).toEqual([0, 400, 100]);
});

it('serves an override before older bookings', () => {
  expect(allocatePayment(500, bookings, { third: 300 })).toEqual([200, 0, 300]);
});

it('limits an override to a balance that has since dropped', () => {
  expect(allocatePayment(900, bookings, { first: 900 })).toEqual([400, 400, 100]);
});

it('includes a booking with what other overrides leave unallocated', () => {
  expect(getIncludedCents(500, thirdBooking, { first: 400 })).toBe(100);
});
