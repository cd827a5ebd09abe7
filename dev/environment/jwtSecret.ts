import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function generateJwtSecret(): string {
  return randomBytes(32).toString('hex');
}

/** Generates the secret on first use and keeps it at `secretPath`, so sessions survive a restart. */
export async function loadJwtSecret(secretPath: string): Promise<string> {
  if (!existsSync(secretPath)) {
    await mkdir(path.dirname(secretPath), { recursive: true });
    await writeFile(secretPath, generateJwtSecret(), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}
