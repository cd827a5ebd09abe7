import { networkInterfaces } from 'node:os';

import { formatDatabaseUrl } from '../environment/database';
import type { ReceivedMail } from '../environment/smtpServer';
import { DEVELOPMENT_PORTS } from '../ports';
import { getTestLogins } from '../seed/logins';

function getLocalNetworkHost(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
}

export function printSummary(databaseUrl: URL): void {
  const host = getLocalNetworkHost() ?? 'localhost';
  const { operator, driver } = getTestLogins();
  console.log(`
Trajeto is running. Press Ctrl+C to stop.

  Browser preview  http://localhost:${DEVELOPMENT_PORTS.preview}
  Phone (Expo Go)  exp://${host}:${DEVELOPMENT_PORTS.phone}
  API server       http://${host}:${DEVELOPMENT_PORTS.api}
  Database         ${formatDatabaseUrl(databaseUrl)}
  Mail             printed here

  Operator login   ${operator.email} / ${operator.password}
  Driver login     ${driver.email} / ${driver.password}
`);
}

export function printMail({ recipients, subject, text }: ReceivedMail): void {
  console.log(`\n--- Mail to ${recipients.join(', ')}: ${subject}\n${text.trim()}\n---\n`);
}
