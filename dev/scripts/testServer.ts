import { spawn } from 'node:child_process';

import { createDatabaseIfMissing, getTestDatabaseUrl } from '../environment/database';
import { SERVER_DIRECTORY } from '../environment/paths';
import { waitForSuccess } from '../environment/processes';
import { runScript } from './runScript';

runScript(async () => {
  // `#[sqlx::test]` creates a database for each test and lists them in a table of this one.
  const databaseUrl = getTestDatabaseUrl('test');
  await createDatabaseIfMissing(databaseUrl);
  await waitForSuccess(
    spawn('cargo', ['test', ...process.argv.slice(2)], {
      cwd: SERVER_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, DATABASE_URL: databaseUrl.href },
    }),
  );
});
