import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

import type { StopService } from './processes';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

async function parseMail(stream: Readable, session: SMTPServerSession): Promise<ReceivedMail> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { recipients: session.envelope.rcptTo.map(({ address }) => address), subject, text };
}

/** Accepts every message on the loopback `port`, passes it to `onMail` and delivers none. */
export async function startSmtpServer(
  port: number,
  onMail: (mail: ReceivedMail) => void,
): Promise<StopService> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      parseMail(stream, session)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  server.on('error', (error) => console.error(`SMTP test server: ${error.message}`));
  return () => new Promise((resolve) => server.close(resolve));
}
