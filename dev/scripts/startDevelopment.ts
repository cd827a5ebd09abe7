import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import path from 'node:path';

import { ApiResponseError } from '../api/apiClient';
import { spawnApiServer } from '../environment/apiServer';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from '../environment/database';
import { loadJwtSecret } from '../environment/jwtSecret';
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from '../environment/paths';
import { startPrintServer } from '../environment/printServer';
import {
  assertPortsAvailable,
  stopProcess,
  waitForSuccess,
  waitUntilReady,
} from '../environment/processes';
import { ServiceStack } from '../environment/ServiceStack';
import { startSmtpServer } from '../environment/smtpServer';
import { DEVELOPMENT_PORTS as PORTS } from '../ports';
import { seedCompany } from '../seed/seedCompany';
import { printMail, printSummary } from './developmentOutput';
import { runScript } from './runScript';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');
const API_URL = `http://127.0.0.1:${PORTS.api}`;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const services = new ServiceStack();

async function startApiServer(databaseUrl: URL): Promise<ChildProcess> {
  const apiServer = spawnApiServer({
    databaseUrl,
    jwtSecret: await loadJwtSecret(path.join(DATA_DIRECTORY, 'jwt-secret')),
    // All interfaces, so that a phone on the local network reaches the server.
    bindAddress: `0.0.0.0:${PORTS.api}`,
    storageDirectory: path.join(DATA_DIRECTORY, 'storage'),
    smtpPort: PORTS.smtp,
    allowedOrigins: ['localhost', '127.0.0.1'].map((host) => `http://${host}:${PORTS.preview}`),
  });
  services.add(() => stopProcess(apiServer));
  await waitUntilReady(apiServer, `${API_URL}/health`);
  return apiServer;
}

async function seedCompanyOnce(): Promise<void> {
  try {
    await seedCompany({ apiUrl: API_URL });
    console.log('Seeded the sample company.');
  } catch (error) {
    const isAlreadySeeded = error instanceof ApiResponseError && error.body.code === 'email_taken';
    if (!isAlreadySeeded) throw error;
  }
}

async function startExpo(
  projectRoot: string,
  port: number,
  stdio: StdioOptions,
): Promise<ChildProcess> {
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', projectRoot, '--port', `${port}`], {
    cwd: ROOT_DIRECTORY,
    stdio,
  });
  services.add(() => stopProcess(expo));
  await waitUntilReady(expo, `http://localhost:${port}/status`);
  return expo;
}

/** Starts every service, and settles when one of the child processes exits. */
async function runServices(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await assertPortsAvailable(Object.values(PORTS));
  services.add(await startSmtpServer(PORTS.smtp, printMail));
  services.add(await startPrintServer(PORTS.print));

  console.log('Starting the API server. Its first build takes a few minutes.');
  const apiServer = await startApiServer(databaseUrl);
  await seedCompanyOnce();

  const preview = await startExpo('dev', PORTS.preview, ['ignore', 'ignore', 'inherit']);
  // This Expo process owns the terminal: it draws the QR code, and exits when it reads Ctrl+C.
  const phone = await startExpo('.', PORTS.phone, 'inherit');
  printSummary(databaseUrl);
  await Promise.race([apiServer, preview, phone].map(waitForSuccess));
}

/** The listeners stay, because npm repeats a terminal's signal while the services are stopping. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve());
  });
}

runScript(async () => {
  try {
    await Promise.race([waitForStopSignal(), runServices()]);
  } finally {
    await services.stopAll();
  }
  process.exit();
});
