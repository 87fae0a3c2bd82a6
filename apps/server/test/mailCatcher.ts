import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** The catcher refuses this address, as a mail server does one that has no mailbox. */
export const UNKNOWN_MAILBOX = 'no-such-mailbox@example.com';

export interface CaughtMail {
  to: string;
  /** The headers and the body, as they were sent. */
  source: string;
  code: string | undefined;
}

export interface MailCatcher {
  url: string;
  mails: CaughtMail[];
  /** The code in the latest mail to the address. */
  codeFor(email: string): string;
  stop(): Promise<void>;
}

/** A real SMTP server on a free local port. It keeps what it is sent, and delivers nothing. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      done(address === UNKNOWN_MAILBOX ? new Error(`<${address}> is unknown`) : undefined);
    },
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      const code = source.match(/code is (\d+)/)?.[1];
      const mail = { to: envelope.rcptTo[0].address, source, code };
      mails.push(mail);
      onMail?.(mail);
      done();
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    codeFor(email) {
      const code = mails.filter(mail => mail.to === email).at(-1)?.code;
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    stop: () => new Promise(resolve => smtp.close(() => resolve())),
  };
}
