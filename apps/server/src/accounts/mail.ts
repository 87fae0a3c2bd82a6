import { CODE_MINUTES } from '@fudemichi/protocol';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { ApiError } from '../errors';
import type { Settings } from '../settings';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

function codeMessage(code: string): { subject: string; text: string } {
  return {
    subject: 'Your Fudemichi sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once, within ${CODE_MINUTES} minutes.`,
      'If you did not ask for it, there is nothing you need to do.',
    ].join('\n\n'),
  };
}

export function connectToMail({ SMTP_URL, MAIL_FROM }: Settings, log: Logger): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code) {
      try {
        await transport.sendMail({ from: MAIL_FROM, to: email, ...codeMessage(code) });
      } catch (error) {
        // The error's message is left out: a mail server's refusal quotes the address.
        const { code: cause, responseCode } = error as { code?: string; responseCode?: number };
        log.error({ cause, responseCode }, 'A sign-in mail was not sent');
        throw new ApiError(
          503,
          'mail_not_sent',
          'The code could not be sent. Check the address, or try again later.',
        );
      }
    },
  };
}
