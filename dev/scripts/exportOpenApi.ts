import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { spawnServerCommand } from '../environment/apiServer';
import { SERVER_DIRECTORY } from '../environment/paths';
import { waitForSuccess } from '../environment/processes';
import { runScript } from './runScript';

runScript(async () => {
  const server = spawnServerCommand(['openapi'], { stdio: ['ignore', 'pipe', 'inherit'] });
  const chunks: Buffer[] = [];
  server.stdout?.on('data', (chunk: Buffer) => chunks.push(chunk));
  // The file is written only on success, so a failed build leaves it intact.
  await waitForSuccess(server);
  await writeFile(path.join(SERVER_DIRECTORY, 'openapi.json'), Buffer.concat(chunks));
});
