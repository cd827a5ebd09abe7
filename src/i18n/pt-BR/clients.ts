import type { clients as english } from '../en/clients';
import type { Translation } from '../types';

export const clients: Translation<typeof english> = {
  client: 'Cliente',
  new: 'Novo cliente',
  edit: 'Editar cliente',
  search: 'Buscar cliente',
  choose: 'Escolher cliente',
  addNamed: 'Cadastrar “{{name}}”',
  add: 'Cadastrar cliente',
  backToList: 'Escolher um cliente já cadastrado',
  saved: 'Cliente salvo',
  open: 'em aberto',
  fields: {
    name: 'Nome',
    phone: 'Telefone',
    email: 'E-mail',
    documentId: 'Documento',
    documentIdHint: 'CPF, CNPJ ou passaporte. Aparece nos contratos.',
    notes: 'Observações',
  },
  emptyTitle: 'Nenhum cliente ainda',
  emptyMessage: 'Cadastre as pessoas e empresas que você atende para reunir viagens e saldos.',
  openBalance: 'Saldo em aberto',
  openBookings_zero: 'Nada a cobrar',
  openBookings_one: 'De 1 reserva',
  openBookings_other: 'De {{count}} reservas',
  noBookingsTitle: 'Nenhuma reserva ainda',
  noBookingsMessage: 'As viagens deste cliente e o que ele deve aparecem aqui.',
  statement: {
    share: 'Enviar extrato',
    title: 'Extrato de {{name}}',
    date: 'Posição em {{date}}',
    partlyPaid: 'Falta {{balance}} (pago {{paid}} de {{price}})',
    total: 'Total em aberto: {{amount}}',
    pixKey: 'Chave Pix: {{key}}',
  },
  deletion: {
    action: 'Excluir cliente',
    title: 'Excluir {{name}}?',
    message: 'Os dados de contato serão removidos. Não dá para desfazer.',
    refusedTitle: 'Não é possível excluir este cliente',
    refusedMessage_one:
      '{{name}} tem 1 reserva, que faz parte do seu histórico de serviços e valores. Exclua a reserva primeiro.',
    refusedMessage_other:
      '{{name}} tem {{count}} reservas, que fazem parte do seu histórico de serviços e valores. Exclua as reservas primeiro.',
    success: 'Cliente excluído',
  },
};
