import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'family', password: 'p@ss word' };

const unquote = (body) =>
  body.replaceAll('=\r\n', '').replace(/=([\dA-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

export const linkIn = (mail) => new URL(/^http\S+/m.exec(mail)[0]);

/** A real SMTP server on loopback that wants a login. `env` points a server at it. It refuses `unknown@…`. */
export async function startMailbox() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      username === LOGIN.username && password === LOGIN.password
        ? done(null, { user: username })
        : done(new Error('No')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown@') ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: unquote(await text(stream)) });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const login = `${LOGIN.username}:${encodeURIComponent(LOGIN.password)}`;
  return {
    env: { SMTP_URL: `smtp://${login}@127.0.0.1:${listener.address().port}`, MAIL_FROM: 'Family <family@example.com>' },
    lastTo: (address) => mails.findLast(({ to }) => to.includes(address))?.text,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
