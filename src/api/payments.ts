import { sendRequest } from './http';
import type { Payment, PaymentBatch, Schemas } from './types';

export function fetchPayment(id: string): Promise<Payment> {
  return sendRequest('get', '/payments/{id}', { path: { id } });
}

export function createPayment(body: Schemas['PaymentInput']): Promise<Payment> {
  return sendRequest('post', '/payments', { body });
}

export function updatePayment(id: string, body: Schemas['PaymentUpdate']): Promise<Payment> {
  return sendRequest('put', '/payments/{id}', { path: { id }, body });
}

export function voidPayment(id: string): Promise<Payment> {
  return sendRequest('delete', '/payments/{id}', { path: { id } });
}

export function fetchPaymentBatch(id: string): Promise<PaymentBatch> {
  return sendRequest('get', '/payments/batch/{id}', { path: { id } });
}

export function createPaymentBatch(body: Schemas['PaymentBatchInput']): Promise<PaymentBatch> {
  return sendRequest('post', '/payments/batch', { body });
}
