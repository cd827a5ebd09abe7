import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

import { SERVER_DIRECTORY } from './paths';

export interface ApiServerSettings {
  databaseUrl: URL;
  jwtSecret: string;
  bindAddress: string;
  storageDirectory: string;
  smtpPort: number;
  allowedOrigins: string[];
  /** Further environment variables of the server. */
  environment?: Record<string, string>;
}

/** Runs the binary in `TRAJETO_SERVER_BINARY`, or else builds and runs the crate in server/. */
export function spawnServerCommand(serverArguments: string[], options: SpawnOptions): ChildProcess {
  const binaryPath = process.env.TRAJETO_SERVER_BINARY;
  if (binaryPath) return spawn(path.resolve(binaryPath), serverArguments, options);
  // Cargo reads server/.cargo/config.toml only when it runs in that directory.
  return spawn('cargo', ['run', '--', ...serverArguments], { ...options, cwd: SERVER_DIRECTORY });
}

export function spawnApiServer(settings: ApiServerSettings): ChildProcess {
  return spawnServerCommand([], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      RUST_LOG: 'warn',
      ...process.env,
      DATABASE_URL: settings.databaseUrl.href,
      JWT_SECRET: settings.jwtSecret,
      BIND_ADDRESS: settings.bindAddress,
      STORAGE_DIRECTORY: settings.storageDirectory,
      SMTP_URL: `smtp://127.0.0.1:${settings.smtpPort}`,
      MAIL_FROM: 'Trajeto <no-reply@example.com>',
      CORS_ALLOWED_ORIGINS: settings.allowedOrigins.join(','),
      ...settings.environment,
    },
  });
}
