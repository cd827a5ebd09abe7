import '@/i18n';

import { describeOpenBalance } from './describeOpenBalance';

function describeBalance(pickupAt: Date, pastCents: number) {
  return describeOpenBalance({
    client_id: 'client-1',
    client_name: 'Mariana Costa',
    open_balance_cents: 50_000,
    past_open_balance_cents: pastCents,
    open_booking_count: 2,
    oldest_pickup_at: pickupAt.toISOString(),
  });
}

describe('describeOpenBalance', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) }));
  afterEach(() => jest.useRealTimers());

  it('dates a balance of past trips from the oldest one', () => {
    expect(describeBalance(new Date(2027, 0, 8), 50_000)).toBe('Since 8 Jan');
  });

  it('dates a balance of upcoming trips by the next one', () => {
    expect(describeBalance(new Date(2027, 0, 16), 0)).toBe('Next trip 16 Jan');
  });

  it('names a pickup today instead of dating it', () => {
    expect(describeBalance(new Date(2027, 0, 11, 23, 30), 0)).toBe('Trip today');
  });

  it('states the past share of a balance that also has upcoming trips', () => {
    expect(describeBalance(new Date(2027, 0, 8), 20_000)).toBe(
      'Since 8 Jan\nR$200.00 from past trips',
    );
  });
});
