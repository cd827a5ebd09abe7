import type { finance as english } from '../en/finance';
import type { Translation } from '../types';

export const finance: Translation<typeof english> = {
  month: {
    previous: 'Mês anterior',
    next: 'Próximo mês',
    backToCurrent: 'Voltar ao mês atual',
  },
  indicators: {
    received: 'Recebido',
    receivable: 'A receber',
    expenses: 'Despesas',
    completedBookings: 'Viagens feitas',
    averageTicket: 'Ticket médio',
    net: 'Resultado',
  },
  receivedBy: 'Recebido · {{method}}',
  dateBasis: {
    received:
      'Conta pela data do pagamento, seja qual for a da viagem. Pagamentos anulados ficam de fora.',
    receivable: 'Conta pela data do embarque: o que falta receber das viagens do mês.',
    expenses: 'Conta pela data da despesa.',
    completedBookings: 'Conta pela data do embarque: viagens concluídas, cada uma com seu preço.',
  },
  empty: {
    received: {
      title: 'Nada recebido',
      message: 'Os pagamentos de {{month}} aparecem aqui.',
    },
    receivable: {
      title: 'Nada a cobrar',
      message: 'Nenhuma viagem de {{month}} tem saldo a receber.',
    },
    expenses: {
      title: 'Nenhuma despesa',
      message: 'Combustível, pedágios e outros gastos de {{month}} aparecem aqui.',
    },
    completedBookings: {
      title: 'Nenhuma viagem feita',
      message: 'As viagens de {{month}} aparecem aqui depois de concluídas.',
    },
    transactions: {
      title: 'Nenhum lançamento',
      message: 'Os pagamentos e as despesas de {{month}} aparecem aqui.',
    },
  },
  chart: {
    title: 'Últimos 6 meses',
    income: 'Receitas',
    monthLabel: '{{month}}: receitas de {{income}}, despesas de {{expenses}}',
    empty: 'Aqui você vai comparar receitas e despesas',
    thousands: '{{value}}k',
    millions: '{{value}}mi',
  },
  transactions: {
    title: 'Lançamentos',
    type: 'Tipo de lançamento',
    all: 'Todos',
  },
  openBalances: {
    title: 'Saldos em aberto',
    allMonths: 'Todos os meses',
    total: 'Falta receber',
    past: 'Já realizadas',
    upcoming: 'A realizar',
    pastGroup: 'Viagens passadas · das mais antigas',
    upcomingGroup: 'Só próximas viagens',
    since: 'Desde {{date}}',
    pastPart: '{{amount}} já realizados',
    tripToday: 'Viagem hoje',
    nextTrip: 'Viagem em {{date}}',
    emptyTitle: 'Ninguém está devendo',
    emptyMessage: 'Os clientes com saldo a pagar, de qualquer mês, aparecem aqui.',
  },
  expense: {
    record: 'Lançar despesa',
    edit: 'Editar despesa',
    recorded: 'Despesa de {{amount}} lançada',
    updated: 'Despesa atualizada',
    categories: {
      fuel: 'Combustível',
      toll: 'Pedágio',
      parking: 'Estacionamento',
      maintenance: 'Manutenção',
      salary: 'Salário',
      other: 'Outros',
    },
    fields: {
      amount: 'Valor gasto',
      category: 'Categoria',
      date: 'Data',
      description: 'Descrição',
      descriptionPlaceholder: 'Tanque cheio, troca de óleo…',
      booking: 'Reserva',
    },
    booking: {
      none: 'Sem reserva vinculada',
      choose: 'Vincular a uma reserva',
      unlink: 'Desvincular da {{code}}',
      deleted: 'Esta reserva foi excluída. Escolha outra ou desvincule.',
      emptyTitle: 'Nenhuma reserva ainda',
      emptyMessage: 'Dá para salvar a despesa sem reserva.',
    },
    deletion: {
      action: 'Excluir despesa',
      title: 'Excluir esta despesa?',
      message: 'O valor de {{amount}} sai das despesas de {{month}}. Não dá para desfazer.',
      success: 'Despesa excluída',
    },
  },
};
