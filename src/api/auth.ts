import { sendRequest } from './http';
import type { Account, Schemas, Session } from './types';

export function signUp(body: Schemas['SignupRequest']): Promise<Session> {
  return sendRequest('post', '/auth/signup', { body });
}

export function signIn(body: Schemas['LoginRequest']): Promise<Session> {
  return sendRequest('post', '/auth/login', { body });
}

export function revokeSession(): Promise<void> {
  return sendRequest('post', '/auth/logout', {});
}

export function requestPasswordReset(email: string): Promise<void> {
  return sendRequest('post', '/auth/password-reset', { body: { email } });
}

export function confirmPasswordReset(body: {
  email: string;
  code: string;
  new_password: string;
}): Promise<void> {
  return sendRequest('post', '/auth/password-reset/confirm', { body });
}

export function fetchAccount(): Promise<Account> {
  return sendRequest('get', '/me', {});
}

export function changePassword(body: {
  current_password: string;
  new_password: string;
}): Promise<void> {
  return sendRequest('put', '/me/password', { body });
}

export function deleteAccount(password: string): Promise<void> {
  return sendRequest('delete', '/me', { body: { password } });
}
