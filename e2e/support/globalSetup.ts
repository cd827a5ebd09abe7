import { mkdir } from 'node:fs/promises';

import { spawnApiServer } from '../../dev/environment/apiServer';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getTestDatabaseUrl,
} from '../../dev/environment/database';
import { generateJwtSecret } from '../../dev/environment/jwtSecret';
import { startPrintServer } from '../../dev/environment/printServer';
import {
  assertPortsAvailable,
  stopProcess,
  waitUntilReady,
  type StopService,
} from '../../dev/environment/processes';
import { ServiceStack } from '../../dev/environment/ServiceStack';
import { startSmtpServer } from '../../dev/environment/smtpServer';
import { clearMailLog, recordMail } from './mail';
import { exportPreview, startPreviewServer } from './previewServer';
import { API_URL, DATABASE_SUFFIX, PORTS, PREVIEW_URL, STORAGE_DIRECTORY } from './settings';

async function startServices(services: ServiceStack): Promise<void> {
  const databaseUrl = getTestDatabaseUrl(DATABASE_SUFFIX);
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  services.add(() => dropDatabase(databaseUrl));

  await mkdir(STORAGE_DIRECTORY, { recursive: true });
  await clearMailLog();
  services.add(await startSmtpServer(PORTS.smtp, recordMail));
  services.add(await startPrintServer(PORTS.print));

  const apiServer = spawnApiServer({
    databaseUrl,
    jwtSecret: generateJwtSecret(),
    bindAddress: `127.0.0.1:${PORTS.api}`,
    storageDirectory: STORAGE_DIRECTORY,
    smtpPort: PORTS.smtp,
    allowedOrigins: [PREVIEW_URL],
    // Each test sends its own X-Forwarded-For, so that tests share no throttling limit.
    environment: { TRUSTED_PROXY_COUNT: '1' },
  });
  services.add(() => stopProcess(apiServer));

  await Promise.all([
    waitUntilReady(apiServer, `${API_URL}/health`),
    process.env.E2E_SKIP_EXPORT ? undefined : exportPreview(),
  ]);
  services.add(await startPreviewServer());
}

/** Playwright requires a default export, and calls the returned function after the last test. */
export default async function setUpServices(): Promise<StopService> {
  await assertPortsAvailable(Object.values(PORTS));
  const services = new ServiceStack();
  try {
    await startServices(services);
  } catch (error) {
    await services.stopAll();
    throw error;
  }
  return () => services.stopAll();
}
