import type { Schemas } from '../api/apiClient';
import { getRelativeDate } from '../api/calendar';
import { CLIENTS, ROUTES, type ClientKey, type DriverKey, type RouteKey } from './catalog';
import type { BookingPlan, PaymentPlan } from './plans';

const HISTORY_DAY_COUNT = 183;
const PAST_DAY_OFFSETS = Array.from(
  { length: HISTORY_DAY_COUNT },
  (_, index) => index - HISTORY_DAY_COUNT,
);
const CLIENT_KEYS = Object.keys(CLIENTS) as ClientKey[];
const ROUTE_KEYS = Object.keys(ROUTES) as RouteKey[];
const DRIVER_KEYS: DriverKey[] = ['paulo', 'carlos', 'simone'];
const TIMES = ['05:40', '07:00', '08:15', '10:30', '13:00', '15:45', '18:20', '21:00'];
const METHODS: Schemas['PaymentMethod'][] = [
  'pix',
  'pix',
  'pix',
  'pix',
  'transfer',
  'transfer',
  'card',
  'cash',
];
const FUEL_STATIONS = ['Posto da Bandeirantes', 'Posto da Marginal Pinheiros', 'Posto da Dutra'];

/** Returns an integer from 0 to `limit` - 1. */
type RandomInteger = (limit: number) => number;

/** A Park-Miller generator: the same `seed` gives the same company on every run. */
function createRandomInteger(seed: number): RandomInteger {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function pickItem<Item>(randomInteger: RandomInteger, items: Item[]): Item {
  return items[randomInteger(items.length)] as Item;
}

function planFullPayment(
  randomInteger: RandomInteger,
  dayOffset: number,
  priceCents: number,
): PaymentPlan[] {
  const method = pickItem(randomInteger, METHODS);
  if (priceCents < 70_000) return [{ dayOffset, method }];
  const depositCents = priceCents * 0.3;
  return [
    { dayOffset: dayOffset - 5, method: 'pix', amountCents: depositCents, note: 'Sinal' },
    { dayOffset, method, amountCents: priceCents - depositCents },
  ];
}

function planPastBooking(randomInteger: RandomInteger, dayOffset: number): BookingPlan {
  const route = pickItem(randomInteger, ROUTE_KEYS);
  const isCancelled = randomInteger(20) === 0;
  // The driver whose licence has expired has trips only from before the expiry.
  const usesVan = dayOffset < -30 && randomInteger(10) === 0;
  return {
    dayOffset,
    time: pickItem(randomInteger, TIMES),
    client: pickItem(randomInteger, CLIENT_KEYS),
    driver: usesVan ? 'anderson' : pickItem(randomInteger, DRIVER_KEYS),
    route,
    passengers: (usesVan ? 6 : 1) + randomInteger(3),
    status: isCancelled ? 'cancelled' : 'completed',
    payments: isCancelled
      ? []
      : planFullPayment(randomInteger, dayOffset, ROUTES[route].price_cents),
  };
}

export function planPastBookings(): BookingPlan[] {
  const randomInteger = createRandomInteger(2027);
  return PAST_DAY_OFFSETS.flatMap((dayOffset) =>
    Array.from({ length: randomInteger(3) }, () => planPastBooking(randomInteger, dayOffset)),
  );
}

export function planPastExpenses(): Schemas['ExpenseInput'][] {
  const randomInteger = createRandomInteger(466);
  return PAST_DAY_OFFSETS.flatMap((dayOffset) => {
    const spent_at = getRelativeDate(dayOffset);
    const expenses: Omit<Schemas['ExpenseInput'], 'spent_at'>[] = [];
    if (dayOffset % 4 === 0) {
      const description = pickItem(randomInteger, FUEL_STATIONS);
      expenses.push({
        category: 'fuel',
        amount_cents: 18_000 + randomInteger(12_000),
        description,
      });
    }
    if (dayOffset % 9 === -1) {
      expenses.push({
        category: 'parking',
        amount_cents: 2_400 + randomInteger(8) * 500,
        description: 'Estacionamento em Guarulhos',
      });
    }
    if (dayOffset % 41 === -13) {
      expenses.push({
        category: 'maintenance',
        amount_cents: 45_000 + randomInteger(60) * 1_000,
        description: 'Revisão e troca de óleo',
      });
    }
    if (dayOffset % 15 === -7) {
      expenses.push({
        category: 'other',
        amount_cents: 9_000,
        description: 'Lavagem e água de bordo',
      });
    }
    if (spent_at.endsWith('-20')) {
      expenses.push({
        category: 'salary',
        amount_cents: 280_000,
        description: 'Diárias dos motoristas',
      });
    }
    return expenses.map((expense) => ({ ...expense, spent_at }));
  });
}
