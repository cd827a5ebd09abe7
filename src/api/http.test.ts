import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { setIsOnline, useConnectivityStore } from '@/store/connectivity';
import { useSessionStore } from '@/store/session';

import { ConnectionError } from './errors';
import { configureHttpClient, httpClient, sendRequest } from './http';
import type { Session } from './types';

const onUnauthorized = jest.fn();

function setToken(token: string) {
  useSessionStore.setState({ session: { token } as Session });
}

function mockResponse(status: number | null, data?: unknown) {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => {
    const response = { status, data } as AxiosResponse;
    if (status === null || status >= 400) {
      throw new AxiosError('failed', undefined, config, undefined, status ? response : undefined);
    }
    return response;
  });
  httpClient.defaults.adapter = adapter;
  return adapter;
}

beforeEach(() => {
  onUnauthorized.mockClear();
  configureHttpClient('http://localhost', onUnauthorized);
  setIsOnline(true);
  setToken('current');
});

it('sends the session token as a bearer header', async () => {
  const adapter = mockResponse(200);
  await sendRequest('get', '/me', {});
  expect(adapter.mock.calls[0]?.[0].headers.Authorization).toBe('Bearer current');
});

it('gives a request 10 seconds', async () => {
  const adapter = mockResponse(200);
  await sendRequest('get', '/me', {});
  expect(adapter.mock.calls[0]?.[0].timeout).toBe(10_000);
});

it.each([null, 503])('goes offline when the response status is %s', async (status) => {
  mockResponse(status);
  await expect(sendRequest('get', '/me', {})).rejects.toBeInstanceOf(ConnectionError);
  expect(useConnectivityStore.getState().isOnline).toBe(false);
});

it('stays online when an upload fails', async () => {
  mockResponse(null);
  await expect(sendRequest('put', '/company/logo', { body: new FormData() })).rejects.toThrow();
  expect(useConnectivityStore.getState().isOnline).toBe(true);
});

it('goes online after a successful request', async () => {
  setIsOnline(false);
  mockResponse(200);
  await sendRequest('get', '/health', {});
  expect(useConnectivityStore.getState().isOnline).toBe(true);
});

it('ends the session on a 401', async () => {
  mockResponse(401, { code: 'unauthorized' });
  await expect(sendRequest('get', '/me', {})).rejects.toThrow();
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('ignores a late 401 for an earlier session', async () => {
  mockResponse(401, { code: 'unauthorized' });
  const request = sendRequest('get', '/me', {});
  setToken('next');
  await expect(request).rejects.toThrow();
  expect(onUnauthorized).not.toHaveBeenCalled();
});
