import { createConnection, escapeId } from 'mysql2/promise';

const DEFAULT_SERVER_URL = 'mysql://root@127.0.0.1:3306';
const DEFAULT_DATABASE_NAME = 'trajeto_dev';
const EXAMPLE_SETTING = 'DATABASE_URL=mysql://user:password@127.0.0.1:3306/trajeto_dev';

function getDatabaseName(databaseUrl: URL): string {
  return decodeURIComponent(databaseUrl.pathname.slice(1));
}

export function getDevelopmentDatabaseUrl(): URL {
  const setting = process.env.DATABASE_URL || DEFAULT_SERVER_URL;
  if (!setting.startsWith('mysql://') || !URL.canParse(setting)) {
    throw new Error(`DATABASE_URL is not a MySQL address. Example: ${EXAMPLE_SETTING}`);
  }
  const databaseUrl = new URL(setting);
  databaseUrl.pathname = `/${getDatabaseName(databaseUrl) || DEFAULT_DATABASE_NAME}`;
  return databaseUrl;
}

/** The name extends the development database's name with `suffix`, so the two never coincide. */
export function getTestDatabaseUrl(suffix: string): URL {
  const databaseUrl = getDevelopmentDatabaseUrl();
  databaseUrl.pathname += `_${suffix}`;
  return databaseUrl;
}

export function formatDatabaseUrl(databaseUrl: URL): string {
  const redactedUrl = new URL(databaseUrl);
  if (redactedUrl.password) redactedUrl.password = '***';
  return redactedUrl.href;
}

async function executeOnServer(databaseUrl: URL, statement: string): Promise<void> {
  const connection = await createConnection({
    host: databaseUrl.hostname,
    port: Number(databaseUrl.port) || undefined,
    user: decodeURIComponent(databaseUrl.username),
    password: decodeURIComponent(databaseUrl.password),
  }).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to MySQL at ${formatDatabaseUrl(databaseUrl)} (${cause.code}).\n` +
        `Start MySQL, or set another address: ${EXAMPLE_SETTING}`,
      { cause },
    );
  });
  try {
    await connection.query(`${statement} ${escapeId(getDatabaseName(databaseUrl))}`);
  } finally {
    await connection.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: URL): Promise<void> {
  return executeOnServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS');
}

export function dropDatabase(databaseUrl: URL): Promise<void> {
  return executeOnServer(databaseUrl, 'DROP DATABASE IF EXISTS');
}
