import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../types';

export const dashboard: Translation<typeof english> = {
  receivedIn: 'Recebido em {{month}}',
  receivable: 'A receber',
  expenses: 'Despesas',
  shortcuts: {
    newBooking: 'Nova\nreserva',
    newClient: 'Novo\ncliente',
    recordPayment: 'Lançar\npagamento',
    recordExpense: 'Lançar\ndespesa',
  },
  unpaid: '{{amount}} em aberto',
  debtors_one: '1 cliente deve viagens passadas',
  debtors_other: '{{count}} clientes devem viagens passadas',
  bookingsToday_zero: '0 reservas hoje',
  bookingsToday_one: '1 reserva hoje',
  bookingsToday_other: '{{count}} reservas hoje',
  bookingsOn: 'Reservas de {{date}}',
  firstBookingTitle: 'Cadastre a primeira reserva',
  firstBookingMessage:
    'Salve a viagem e o preço. Aqui você acompanha o que já foi pago e o que falta receber.',
  freeDayTitle: 'Nenhuma viagem hoje',
  freeDayMessage: 'As reservas com embarque hoje aparecem aqui.',
};
