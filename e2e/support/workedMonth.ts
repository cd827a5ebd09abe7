import type { Schemas } from '../../dev/api/apiClient';
import type { ApiOperator } from '../../dev/api/ApiOperator';
import { toInstant } from '../../dev/api/calendar';

/** The device's clock for tests of the worked month. */
export const END_OF_JANUARY = toInstant('2027-01-31', '23:45');

/**
 * Creates January 2027 with debts from earlier months, deposits for later ones, a combined payment
 * and a cancelled booking that keeps its payment.
 */
export async function createWorkedMonth(operator: ApiOperator): Promise<void> {
  async function createBookings(
    name: string,
    priceCents: number,
    status: Schemas['BookingStatus'],
    pickups: string[],
  ): Promise<string[]> {
    const client = await operator.createClient({ name });
    const bookingIds: string[] = [];
    for (const pickup of pickups) {
      const [date = '', time = '10:00'] = pickup.split(' ');
      const { id } = await operator.createBooking({
        client_id: client.id,
        price_cents: priceCents,
        pickup_at: toInstant(date, time),
      });
      await operator.changeStatus(id, status);
      bookingIds.push(id);
    }
    return bookingIds;
  }

  async function recordPayment(
    bookingId: string,
    method: Schemas['PaymentMethod'],
    cents: number,
    date: string,
  ): Promise<void> {
    await operator.createPayment({
      booking_id: bookingId,
      method,
      amount_cents: cents,
      paid_at: date,
    });
  }

  await createBookings('Client A', 35_000, 'completed', ['2026-11-28']);

  const pickupsOfB = ['2026-12-20', '2026-12-22', '2027-01-13', '2027-01-19', '2027-01-26'];
  const bookingsOfB = await createBookings('Client B', 40_000, 'completed', pickupsOfB);
  await operator.createPaymentBatch({
    method: 'transfer',
    paid_at: '2027-01-15',
    allocations: bookingsOfB.slice(0, 2).map((id) => ({ booking_id: id, amount_cents: 40_000 })),
  });

  const [bookingOfC = ''] = await createBookings('Client C', 30_000, 'completed', ['2027-01-05']);
  await recordPayment(bookingOfC, 'pix', 10_000, '2026-12-28');
  await recordPayment(bookingOfC, 'cash', 20_000, '2027-01-05');

  const [bookingOfD = ''] = await createBookings('Client D', 50_000, 'confirmed', ['2027-01-12']);
  await recordPayment(bookingOfD, 'pix', 15_000, '2027-01-04');
  await operator.changeStatus(bookingOfD, 'cancelled');

  const pickupOfE = '2027-01-31 23:30';
  const [bookingOfE = ''] = await createBookings('Client E', 25_000, 'confirmed', [pickupOfE]);
  await recordPayment(bookingOfE, 'cash', 25_000, '2027-01-31');

  const [bookingOfF = ''] = await createBookings('Client F', 120_000, 'confirmed', ['2027-02-06']);
  await recordPayment(bookingOfF, 'pix', 60_000, '2027-01-20');

  await operator.createExpense({ category: 'fuel', amount_cents: 45_000, spent_at: '2027-01-10' });
  await operator.createExpense({ category: 'toll', amount_cents: 25_000, spent_at: '2027-01-31' });
}
