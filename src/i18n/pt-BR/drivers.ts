import type { drivers as english } from '../en/drivers';
import type { Translation } from '../types';

export const drivers: Translation<typeof english> = {
  title: 'Motoristas',
  description: 'CNH, veículos e convites',
  driver: 'Motorista',
  new: 'Novo motorista',
  edit: 'Editar motorista',
  search: 'Buscar motorista',
  choose: 'Escolher motorista',
  saved: 'Motorista salvo',
  emptyTitle: 'Nenhum motorista ainda',
  noActiveTitle: 'Nenhum motorista ativo',
  emptyMessage: 'Cadastre quem dirige para a empresa, inclusive você, para escalar nas reservas.',
  fields: {
    name: 'Nome',
    phone: 'Telefone',
    licenceNumber: 'Número da CNH',
    licenceExpiry: 'Validade da CNH',
    vehicle: 'Veículo',
    model: 'Modelo e cor',
    modelPlaceholder: 'Toyota Corolla preto',
    plate: 'Placa',
    plateHint: 'O cliente vê o veículo e a placa no voucher.',
  },
  licence: 'Habilitação',
  licenceStatuses: { valid: 'CNH válida', expiring: 'CNH a vencer', expired: 'CNH vencida' },
  licenceExpiryValue: 'Até {{date}}',
  plateValue: 'Placa {{plate}}',
  call: 'Ligar para o motorista',
  access: {
    title: 'Acesso ao app',
    notInvited: {
      title: 'Ainda sem acesso',
      message: 'Com um convite, o motorista vê e realiza as próprias viagens, sem ver seus preços.',
    },
    invited: {
      title: 'Aguardando o motorista entrar',
      message: 'Basta digitar este código no Trajeto e escolher e-mail e senha.',
    },
    joined: {
      title: 'Acesso ativo',
      message: 'Já vê as próprias viagens no app. Um novo convite, se usado, substitui este login.',
    },
  },
  invite: {
    create: 'Convidar',
    created: 'Novo código de convite criado',
    share: 'Enviar convite',
    expiry: 'Válido até {{date}}, {{time}}',
    replace: 'Novo convite',
    replaceTitle: 'Criar um novo convite?',
    replaceCode: 'O código atual deixa de funcionar.',
    replaceLogin:
      '{{name}} já tem um login. Assim que o novo código for usado, esse login será excluído e desconectado. As viagens não mudam.',
    message:
      '{{company}} convidou você para acompanhar suas viagens no app Trajeto.\n\nAbra o app, toque em “{{joinLabel}}” e digite este código:\n\n{{code}}\n\n{{expiry}}. Só funciona uma vez.',
  },
  deactivation: {
    action: 'Desativar motorista',
    title: 'Desativar {{name}}?',
    message:
      'Motorista com reservas não pode ser excluído, para manter seu histórico completo. O acesso ao app é encerrado e o nome sai da lista para novas reservas. As viagens já escaladas continuam como estão até você trocar o motorista.',
  },
  deletion: {
    action: 'Excluir motorista',
    title: 'Excluir {{name}}?',
    message: 'O cadastro e o login no app, se houver, serão removidos. Não dá para desfazer.',
  },
  outcomes: { deleted: 'Motorista excluído', deactivated: 'Motorista desativado' },
  deactivated: 'Desativado',
  deactivatedMessage: 'Este motorista não entra no app nem pode ser escalado em novas reservas.',
  reactivate: 'Reativar motorista',
  reactivated: 'Motorista reativado',
};
