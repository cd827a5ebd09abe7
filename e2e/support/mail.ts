import { appendFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';

import type { ReceivedMail } from '../../dev/environment/smtpServer';
import { MAIL_LOG_PATH } from './settings';
import { waitForItem } from './waitForItem';

/** The server sends mail from a periodic job. */
const MAIL_TIMEOUT_MS = 30_000;

export function clearMailLog(): Promise<void> {
  return writeFile(MAIL_LOG_PATH, '');
}

/** The SMTP server runs in Playwright's main process, so mail reaches the workers through a file. */
export function recordMail(mail: ReceivedMail): void {
  appendFileSync(MAIL_LOG_PATH, `${JSON.stringify(mail)}\n`);
}

/** Returns the messages that `recipient` has received so far, oldest first. */
async function readMail(recipient: string): Promise<ReceivedMail[]> {
  const completeLines = (await readFile(MAIL_LOG_PATH, 'utf8')).split('\n').slice(0, -1);
  return completeLines
    .map((line): ReceivedMail => JSON.parse(line))
    .filter((mail) => mail.recipients.includes(recipient));
}

/** Waits for the message at `index`, counted from 0, among those sent to `recipient`. */
export function waitForMail(recipient: string, index = 0): Promise<ReceivedMail> {
  return waitForItem(async () => (await readMail(recipient))[index], {
    message: `Mail ${index} to ${recipient} did not arrive`,
    timeout: MAIL_TIMEOUT_MS,
  });
}
