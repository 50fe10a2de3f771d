import {once} from 'node:events';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, it, onTestFinished} from 'vitest';
import {composeEmailCodeMail} from '../../src/mail/emailCodeMail';
import {createSmtpMailer} from '../../src/mail/mailer';

const MAIL_FROM = 'Gabarit <no-reply@example.com>';

async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({username, password}, _session, callback) => callback(null, {user: `${username}:${password}`}),
    async onData(stream, {user, envelope}, callback) {
      messages.push({
        user,
        recipients: envelope.rcptTo.map(({address}) => address),
        data: await readText(stream),
      });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  return {port: smtpServer.server.address().port, messages};
}

it('sends the code over SMTP with the credentials of SMTP_URL', async () => {
  const {port, messages} = await startSmtpServer();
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
