import type { documents as english } from '../en/documents';
import type { Translation } from '../types';

export const documents: Translation<typeof english> = {
  shareDetails: 'Enviar\ndetalhes',
  generationFailed: 'Não foi possível criar o PDF. Tente de novo.',
  shareFailed: 'Não foi possível compartilhar o PDF. Tente de novo.',
  uploadFailed:
    'O PDF está neste celular, mas a cópia não foi salva na sua conta. Gere de novo mais tarde.',
  bookingCode: 'Reserva {{code}}',
  trip: 'Viagem',
  pickupTime: 'Horário de embarque',
  driverPending: 'A confirmar',
  driverPhone: 'Telefone do motorista',
  driverVehicle: 'Veículo do motorista',
  issuedOn: 'Emitido em {{date}}',
  responsibility:
    'O prestador, {{company}}, é o único responsável por este serviço. O Trajeto apenas organiza registros: não transporta passageiros, não intermedeia viagens nem define preços.',
  voucher: {
    generate: 'Gerar\nvoucher',
    title: 'Voucher de reserva',
    fileName: 'Voucher',
    driverSection: 'Quem vai levar você',
    unavailableOffline:
      'Conecte-se para gerar o voucher. Os dados da empresa ainda não estão neste celular.',
  },
  contract: {
    generate: 'Gerar\ncontrato',
    title: 'Contrato de transfer',
    fileName: 'Contrato',
    unavailableOffline:
      'Conecte-se para gerar o contrato. Podem faltar pagamentos ou dados recentes neste celular.',
    parties: 'Partes',
    provider: 'Prestador',
    client: 'Contratante',
    documentId: 'Documento: {{documentId}}',
    priceSection: 'Valor e pagamentos',
    paid: 'Valor pago',
    balanceDue: 'Saldo a pagar',
    paidOn: 'Pago em',
    paymentStatus: 'Situação',
    paymentsAsOf: 'Pagamentos lançados até {{date}}, {{time}}',
    terms: 'Cláusulas',
    signatures: 'Assinaturas',
    acceptance:
      'As partes concordam com o serviço, o valor e as cláusulas da reserva {{code}}, descritos acima.',
  },
};
