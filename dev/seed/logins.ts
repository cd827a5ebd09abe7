import type { Credentials } from '../api/ApiUser';

const PASSWORD = 'trajeto123';

export interface TestLogins {
  operator: Credentials;
  driver: Credentials;
}

/** `emailSuffix` goes before the `@`, so that one database can hold several seeded companies. */
export function getTestLogins(emailSuffix = ''): TestLogins {
  return {
    operator: { email: `carlos${emailSuffix}@example.com`, password: PASSWORD },
    driver: { email: `paulo${emailSuffix}@example.com`, password: PASSWORD },
  };
}
