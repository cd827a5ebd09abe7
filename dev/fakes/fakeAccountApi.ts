import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorBody, Schemas, Session } from '@/api/types';

type FakeResponse = { status: number; data?: Session | ErrorBody };

export interface FakeAccountApi {
  /** Install as `httpClient.defaults.adapter`. Routes outside `/auth` never answer. */
  adapter: AxiosAdapter;
  isReachable: boolean;
  signUp(request: Schemas['SignupRequest']): FakeResponse;
  activeTokens: Set<string>;
}

/** The server's `/auth` routes in memory, for tests of the sign-in screens. */
export function createFakeAccountApi(): FakeAccountApi {
  const users = new Map<string, { password: string; account: Session['account'] }>();
  const activeTokens = new Set<string>();
  let sessionCount = 0;

  function createSession(account: Session['account']): Session {
    const token = `token-${++sessionCount}`;
    activeTokens.add(token);
    return { token, account };
  }

  function signUp({ email, password, company_name }: Schemas['SignupRequest']): FakeResponse {
    const normalizedEmail = email.trim().toLowerCase();
    if (users.has(normalizedEmail)) {
      return createFieldError('email', 'email_taken');
    }
    if (!company_name) {
      return createFieldError('invite_code', 'invalid_invite_code');
    }
    const account: Session['account'] = {
      user_id: `user-${users.size}`,
      email: normalizedEmail,
      role: 'operator',
      company_id: `company-${users.size}`,
      company_name,
      tracking_enabled: false,
      driver_id: null,
      driver_name: null,
    };
    users.set(normalizedEmail, { password, account });
    return { status: 201, data: createSession(account) };
  }

  function signIn({ email, password }: Schemas['LoginRequest']): FakeResponse {
    const user = users.get(email.trim().toLowerCase());
    return user?.password === password
      ? { status: 200, data: createSession(user.account) }
      : { status: 401, data: { code: 'invalid_credentials', message: 'Wrong email or password' } };
  }

  function signOut(authorization: unknown): FakeResponse {
    return activeTokens.delete(String(authorization).replace('Bearer ', ''))
      ? { status: 204 }
      : { status: 401, data: { code: 'unauthorized', message: 'The session is not active' } };
  }

  function routeRequest({ url, data, headers }: InternalAxiosRequestConfig): FakeResponse | null {
    switch (url) {
      case '/auth/signup':
        return signUp(JSON.parse(data));
      case '/auth/login':
        return signIn(JSON.parse(data));
      case '/auth/logout':
        return signOut(headers.Authorization);
      default:
        return null;
    }
  }

  const api: FakeAccountApi = {
    isReachable: true,
    signUp,
    activeTokens,
    adapter: async (config) => {
      if (!api.isReachable) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      const result = routeRequest(config);
      if (!result) {
        return new Promise(() => undefined);
      }
      const response = {
        status: result.status,
        data: result.data,
        statusText: '',
        headers: {},
        config,
      };
      if (result.status >= 400) {
        throw new AxiosError(`Status ${result.status}`, undefined, config, undefined, response);
      }
      return response;
    },
  };
  return api;
}

function createFieldError(field: string, code: ErrorBody['code']): FakeResponse {
  return {
    status: 422,
    data: { code, message: `${field}: ${code}`, field_errors: [{ field, code }] },
  };
}
