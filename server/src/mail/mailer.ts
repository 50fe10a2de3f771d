import {createTransport} from 'nodemailer';
import type {Config} from '../config';
import {OperatorError} from '../operatorError';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

// Below the app's request timeout, so that the user sees the server's error.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({SMTP_URL, MAIL_FROM}: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  if (!SMTP_URL || !MAIL_FROM) {
    throw new OperatorError(
      'Invalid configuration: SMTP_URL and MAIL_FROM must both be set. See server/.env.example.',
    );
  }
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({...mail, from: MAIL_FROM});
    },
  };
}
