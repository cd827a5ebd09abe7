import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/environment/paths';

/** Everything that a run owns derives from `E2E_PORT`, so runs with different values coexist. */
const basePort = Number(process.env.E2E_PORT || 8100);

export const PORTS = {
  preview: basePort,
  api: basePort + 1,
  print: basePort + 2,
  smtp: basePort + 3,
};
export const DATABASE_SUFFIX = `e2e_${basePort}`;

export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const PRINT_SERVER_URL = `http://127.0.0.1:${PORTS.print}`;
/** An empty page on the preview's origin, from which a test prepares storage. */
export const BLANK_PAGE_PATH = '/blank';

const runDirectory = path.join(ROOT_DIRECTORY, 'test-results', String(basePort));
export const EXPORT_DIRECTORY = path.join(runDirectory, 'preview');
export const OUTPUT_DIRECTORY = path.join(runDirectory, 'output');
export const STORAGE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'storage');
export const MAIL_LOG_PATH = path.join(OUTPUT_DIRECTORY, 'mail.jsonl');
