import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { getLanguage } from '@/i18n/language';
import { setIsOnline } from '@/store/connectivity';
import { getSessionToken } from '@/store/session';

import { ApiError, ConnectionError } from './errors';
import type { HttpMethod, PathWithMethod, RequestParameters, ResponseBody } from './operationTypes';
import type { paths } from './schema';
import type { ErrorBody } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export const httpClient = create();

let handleUnauthorized: (() => void) | undefined;

export function configureHttpClient(apiUrl: string, onUnauthorized: () => void): void {
  httpClient.defaults.baseURL = apiUrl;
  handleUnauthorized = onUnauthorized;
}

export function getApiUrl(): string {
  return httpClient.defaults.baseURL ?? '';
}

interface UntypedParameters {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  responseType?: AxiosRequestConfig['responseType'];
}

/** Calls a route of the OpenAPI document. Rejects with `ApiError` or `ConnectionError`. */
export async function sendRequest<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
  method: Method,
  pathTemplate: Path,
  parameters: RequestParameters<paths[Path][Method]> & Pick<UntypedParameters, 'responseType'>,
): Promise<ResponseBody<paths[Path][Method]>> {
  const { path = {}, query, body, responseType } = parameters as UntypedParameters;
  const token = getSessionToken();
  const isUpload = body instanceof FormData;

  try {
    const response = await httpClient.request({
      method,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path[name] ?? '')),
      params: query,
      data: body,
      responseType,
      timeout: isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Accept-Language': getLanguage(),
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    setIsOnline(true);
    return response.data;
  } catch (cause) {
    const error = normalizeError(cause);
    // A slow upload says nothing about ordinary requests.
    if (error instanceof ConnectionError && !isUpload) {
      setIsOnline(false);
    }
    // A late 401 for an earlier session must not end the current one.
    if (error instanceof ApiError && error.status === 401 && token && token === getSessionToken()) {
      handleUnauthorized?.();
    }
    throw error;
  }
}

function normalizeError(cause: unknown): unknown {
  if (!isAxiosError<ErrorBody | ArrayBuffer | undefined>(cause)) {
    return cause;
  }
  const { response, message } = cause;
  // 502, 503 and 504 mean that the server or its database is unavailable.
  if (!response || response.status > 500) {
    return new ConnectionError(message);
  }
  const { status, data } = response;
  const isErrorBody = typeof data === 'object' && data !== null && 'code' in data;
  return new ApiError(status, isErrorBody ? data : { code: 'internal_error', message });
}
