import type { company as english } from '../en/company';
import type { Translation } from '../types';

const standardClauses = [
  '1. Objeto. O prestador transportará os passageiros entre os endereços acima, na data e no horário indicados, em veículo limpo e licenciado, conduzido por motorista habilitado.',
  '2. Preço. O valor cobre o trajeto descrito. Paradas extras, mudanças de rota e espera adicional só serão cobradas se combinadas previamente.',
  '3. Pagamento. Salvo acordo por escrito, o saldo deve ser pago até o fim da viagem.',
  '4. Tempo de espera. O motorista aguarda até 15 minutos após o horário de embarque ou, em aeroportos e com o voo informado, até 60 minutos após o pouso.',
  '5. Alteração e cancelamento. O contratante pode alterar ou cancelar a viagem sem custo até 24 horas antes do embarque. Após esse prazo, ou se os passageiros não comparecerem, o prestador poderá cobrar os custos já incorridos, limitados ao valor contratado.',
  '6. Passageiros e bagagem. O cinto de segurança é obrigatório, e passageiros e bagagem devem respeitar a capacidade do veículo. Cadeirinhas infantis devem ser solicitadas com antecedência.',
  '7. Imprevistos. O prestador poderá substituir o veículo ou o motorista por equivalente e avisará o contratante de qualquer atraso. Se não puder realizar o serviço, devolverá integralmente os valores pagos.',
  '8. Dados pessoais. Os dados do contratante serão usados apenas para realizar e registrar este serviço.',
];

export const company: Translation<typeof english> = {
  more: {
    roles: { operator: 'Gestor', driver: 'Motorista' },
    company: 'Empresa',
    account: 'Conta',
    version: 'Trajeto {{version}}',
    statement:
      'O Trajeto apenas organiza registros. Não transporta passageiros, não intermedeia viagens, não define preços nem escolhe motoristas. Reservas e serviços são de responsabilidade exclusiva do prestador.',
  },
  profile: {
    title: 'Dados da empresa',
    description: 'Logo, CNPJ, endereço e chave Pix',
    taxId: 'CPF ou CNPJ',
    taxIdHint: 'Aparece nos vouchers e contratos.',
    address: 'Endereço',
    pixKey: 'Chave Pix',
    pixKeyHint: 'Aparece nos extratos e contratos com saldo a pagar.',
    saved: 'Dados da empresa salvos',
  },
  taxIds: { cpf: 'CPF {{number}}', cnpj: 'CNPJ {{number}}' },
  logo: {
    label: 'Logo da empresa',
    hint: 'Aparece no topo dos seus vouchers e contratos.',
    choose: 'Escolher logo',
    replace: 'Trocar logo',
    remove: 'Remover logo',
    removeTitle: 'Remover o logo?',
    removeMessage: 'Os próximos vouchers e contratos sairão só com o nome da empresa.',
    saved: 'Logo salvo',
    removed: 'Logo removido',
    unreadable: 'Não foi possível abrir esta imagem. Escolha outra.',
  },
  terms: {
    title: 'Termos do contrato',
    description: 'As cláusulas de todo contrato',
    standard: 'Termos padrão',
    custom: 'Seus próprios termos',
    label: 'Cláusulas',
    noticeTitle: 'Saem em todo novo contrato',
    noticeMessage: 'Adapte o texto ao seu jeito de trabalhar. Cada linha vira um parágrafo.',
    saved: 'Termos do contrato salvos',
    restore: 'Restaurar termos padrão',
    restoreTitle: 'Restaurar os termos padrão?',
    restoreMessage: 'Eles substituem o seu texto aqui. Nada muda até você salvar.',
    standardText: standardClauses.join('\n\n'),
  },
  tracking: {
    title: 'Rastreamento',
    description: 'Veja o motorista no mapa durante a viagem',
    on: 'Rastreamento ativado',
    off: 'Rastreamento desativado',
  },
  language: {
    title: 'Idioma',
    names: { device: 'Igual ao do celular', 'pt-BR': 'Português', en: 'English' },
  },
  password: {
    title: 'Alterar senha',
    current: 'Senha atual',
    noticeTitle: 'Outros celulares serão desconectados',
    noticeMessage: 'Neste, sua sessão continua aberta.',
    success: 'Senha alterada',
  },
  deletion: {
    title: 'Excluir conta',
    warning: 'Não dá para desfazer',
    consequences: {
      operator:
        'A empresa {{company}} será excluída para sempre, com todos os registros e arquivos.',
      driver:
        'Seu login será excluído para sempre. A empresa {{company}} mantém seu cadastro e as viagens que você fez.',
    },
    items: {
      records: { title: 'Reservas, clientes e motoristas', detail: 'Com todo o histórico' },
      money: { title: 'Pagamentos e despesas', detail: 'Inclusive os saldos a receber' },
      files: { title: 'Vouchers, contratos e logo', detail: 'No servidor e neste celular' },
      logins: { title: 'Todos os logins', detail: 'O seu e os dos motoristas' },
      ownLogin: { title: 'Seu login', detail: 'Para voltar, você precisará de um novo convite' },
    },
    passwordHint: 'Digite sua senha para confirmar que é você.',
    submit: 'Excluir minha conta',
    confirmTitle: 'Excluir sua conta?',
    confirm: 'Excluir para sempre',
    success: 'Sua conta foi excluída',
  },
};
