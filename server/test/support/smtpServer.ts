import {once} from 'node:events';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/** Starts a loopback SMTP server that accepts any credentials, and collects its mails in `messages`. */
export async function startSmtpServer() {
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
  const {port} = smtpServer.server.address();
  return {
    port,
    messages,
    settings: {SMTP_URL: `smtp://user:password@127.0.0.1:${port}`, MAIL_FROM: 'no-reply@example.com'},
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
