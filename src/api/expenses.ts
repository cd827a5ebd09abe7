import { sendRequest } from './http';
import type { Expense, Schemas } from './types';

export function fetchExpense(id: string): Promise<Expense> {
  return sendRequest('get', '/expenses/{id}', { path: { id } });
}

export function createExpense(body: Schemas['ExpenseInput']): Promise<Expense> {
  return sendRequest('post', '/expenses', { body });
}

export function updateExpense(id: string, body: Schemas['ExpenseInput']): Promise<Expense> {
  return sendRequest('put', '/expenses/{id}', { path: { id }, body });
}

export function deleteExpense(id: string): Promise<void> {
  return sendRequest('delete', '/expenses/{id}', { path: { id } });
}
