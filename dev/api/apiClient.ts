import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/api/schema';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

export interface ApiAddress {
  apiUrl: string;
  /** Sent as `X-Forwarded-For`, which a server behind a trusted proxy throttles by. */
  clientAddress?: string;
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export class ApiResponseError extends Error {
  constructor(
    response: Response,
    readonly body: Schemas['ErrorBody'],
  ) {
    super(`${response.url} answered ${response.status}: ${JSON.stringify(body)}`);
  }
}

export function createApiClient({ apiUrl, clientAddress }: ApiAddress, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: token && `Bearer ${token}`, 'X-Forwarded-For': clientAddress },
  });
}

/** Returns the body of `request`. Rejects with an `ApiResponseError` unless the status is 2xx. */
export async function getData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiResponseError(response, error as Schemas['ErrorBody']);
  return data as Data;
}
