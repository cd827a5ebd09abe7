import type { Schemas } from '../api/apiClient';
import type { ClientKey, DriverKey, RouteKey } from './catalog';

// Every `dayOffset` counts days from today.

export interface PaymentPlan {
  dayOffset: number;
  method: Schemas['PaymentMethod'];
  /** Defaults to the booking's price. */
  amountCents?: number;
  note?: string;
  isVoided?: boolean;
}

export interface BookingPlan {
  dayOffset: number;
  time: string;
  client: ClientKey;
  driver?: DriverKey;
  route: RouteKey;
  passengers: number;
  status: Schemas['BookingStatus'];
  notes?: string;
  payments?: PaymentPlan[];
  /** Paid in full by the one batch payment. */
  isInBatch?: boolean;
}

export const BATCH_PAYMENT = { dayOffset: -4, note: 'TED ref. 88213' };

/** The bookings that show each state of the app. The generated history is fully settled. */
// prettier-ignore
export const FEATURED_BOOKINGS: BookingPlan[] = [
  // Paid by one transfer.
  { dayOffset: -38, time: '09:00', client: 'vertice', driver: 'carlos', route: 'fariaLimaToAlphaville', passengers: 2, status: 'completed', isInBatch: true },
  { dayOffset: -33, time: '15:30', client: 'vertice', driver: 'paulo', route: 'fariaLimaToViracopos', passengers: 3, status: 'completed', isInBatch: true },
  { dayOffset: -29, time: '08:00', client: 'vertice', driver: 'simone', route: 'fariaLimaToAlphaville', passengers: 1, status: 'completed', isInBatch: true },

  // Past trips with an open balance.
  { dayOffset: -44, time: '06:45', client: 'alvorada', driver: 'paulo', route: 'paulistaToGuarulhos', passengers: 2, status: 'completed' },
  { dayOffset: -22, time: '09:00', client: 'vertice', driver: 'carlos', route: 'fariaLimaToAlphaville', passengers: 2, status: 'completed' },
  { dayOffset: -20, time: '13:30', client: 'vertice', driver: 'paulo', route: 'fariaLimaToAlphaville', passengers: 1, status: 'completed' },
  { dayOffset: -6, time: '09:00', client: 'vertice', driver: 'simone', route: 'fariaLimaToAlphaville', passengers: 3, status: 'completed' },
  { dayOffset: -4, time: '16:00', client: 'vertice', driver: 'carlos', route: 'fariaLimaToAlphaville', passengers: 2, status: 'completed' },
  { dayOffset: -3, time: '21:10', client: 'luisa', driver: 'paulo', route: 'guarulhosToMorumbi', passengers: 1, status: 'completed' },

  // A payment that was entered with the wrong amount, voided and entered again.
  { dayOffset: -2, time: '07:15', client: 'helena', driver: 'simone', route: 'paulistaToGuarulhos', passengers: 2, status: 'completed',
    payments: [{ dayOffset: -2, method: 'card', amountCents: 3_500, isVoided: true }, { dayOffset: -2, method: 'card' }] },

  // A cancellation that keeps its deposit.
  { dayOffset: -5, time: '10:00', client: 'eduardo', route: 'moemaToSantos', passengers: 4, status: 'cancelled', notes: 'Cruzeiro remarcado.',
    payments: [{ dayOffset: -9, method: 'pix', amountCents: 15_000, note: 'Sinal' }] },

  // Today.
  { dayOffset: 0, time: '08:30', client: 'rafael', driver: 'paulo', route: 'itaimToCongonhas', passengers: 1, status: 'in_progress',
    payments: [{ dayOffset: 0, method: 'pix' }] },
  { dayOffset: 0, time: '14:15', client: 'mariana', driver: 'paulo', route: 'guarulhosToJardins', passengers: 2, status: 'confirmed', notes: 'Aguardar no desembarque com placa. Duas malas grandes.',
    payments: [{ dayOffset: -2, method: 'pix', amountCents: 10_000, note: 'Sinal' }] },
  { dayOffset: 0, time: '19:00', client: 'vertice', route: 'fariaLimaToViracopos', passengers: 3, status: 'scheduled' },

  // Upcoming.
  { dayOffset: 1, time: '06:20', client: 'michael', driver: 'paulo', route: 'paulistaToGuarulhos', passengers: 1, status: 'confirmed',
    payments: [{ dayOffset: -1, method: 'card' }] },
  { dayOffset: 2, time: '11:40', client: 'atlas', driver: 'simone', route: 'congonhasToBerrini', passengers: 2, status: 'confirmed' },
  { dayOffset: 5, time: '08:00', client: 'novaEventos', driver: 'carlos', route: 'jardinsToCampos', passengers: 5, status: 'confirmed', notes: 'Palestrantes do congresso.',
    payments: [{ dayOffset: -3, method: 'transfer', amountCents: 48_000, note: 'Sinal' }] },
  { dayOffset: 9, time: '10:30', client: 'novaEventos', route: 'moemaToSantos', passengers: 6, status: 'scheduled' },
  { dayOffset: 24, time: '17:45', client: 'beatriz', route: 'guarulhosToMorumbi', passengers: 3, status: 'scheduled' },
];
