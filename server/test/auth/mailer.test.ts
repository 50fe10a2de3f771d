import {expect, it, onTestFinished} from 'vitest';
import {composeEmailCodeMail} from '../../src/mail/emailCodeMail';
import {createSmtpMailer} from '../../src/mail/mailer';
import {startSmtpServer} from '../support/smtpServer';

const MAIL_FROM = 'Gabarit <no-reply@example.com>';

it('sends the code over SMTP with the credentials of SMTP_URL', async () => {
  const {port, messages, stop} = await startSmtpServer();
  onTestFinished(stop);
  const mailer = createSmtpMailer({SMTP_URL: `smtp://gabarit:secret@127.0.0.1:${port}`, MAIL_FROM});

  await mailer.sendMail(
    composeEmailCodeMail(
      {purpose: 'signUp', email: 'ola@example.com', code: '12345678'},
      'en',
      'gabarit://auth',
    ),
  );

  expect(messages).toEqual([
    {user: 'gabarit:secret', recipients: ['ola@example.com'], data: expect.stringContaining('1234 5678')},
  ]);
});

it.each([{MAIL_FROM}, {SMTP_URL: 'smtp://127.0.0.1'}])('refuses the incomplete configuration %j', config => {
  expect(() => createSmtpMailer(config)).toThrow('SMTP_URL and MAIL_FROM must both be set');
});
