import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../../src/providers/mail/smtp-mailer';

const MAIL = {
  to: 'sam@example.com',
  subject: 'Hello',
  text: 'Plain body',
  html: '<p>Rich body</p>',
};

async function startSmtpServer(options: SMTPServerOptions = {}) {
  const deliveries = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
    async onData(stream, { envelope }, callback) {
      deliveries.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await readText(stream),
      });
      callback();
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  const config = {
    SMTP_URL: `smtp://user:p%40ss@127.0.0.1:${server.server.address().port}`,
    MAIL_FROM: 'hello@example.com',
    SUPPORT_EMAIL: 'support@example.com',
  };
  return { config, deliveries };
}

describe('SMTP mailer', () => {
  it('authenticates and delivers the text and HTML parts', async () => {
    const { config, deliveries } = await startSmtpServer();
    await createSmtpMailer(config).sendMail(MAIL);
    expect(deliveries).toEqual([
      { recipients: [MAIL.to], source: expect.stringMatching(/Plain body.*Rich body/s) },
    ]);
  });

  it('directs replies to the support address', async () => {
    const { config, deliveries } = await startSmtpServer();
    await createSmtpMailer(config).sendMail(MAIL);
    expect(deliveries[0].source).toContain('Reply-To: support@example.com');
  });

  it('rejects when the server refuses the recipient', async () => {
    const { config } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('No such user')),
    });
    await expect(createSmtpMailer(config).sendMail(MAIL)).rejects.toMatchObject({
      responseCode: 550,
    });
  });

  it.each(['onConnect', 'onMailFrom'])(
    'rejects when the server stalls in %s',
    async (handlerName) => {
      const { config } = await startSmtpServer({ [handlerName]: () => undefined });
      await expect(createSmtpMailer(config, 300).sendMail(MAIL)).rejects.toMatchObject({
        code: 'ETIMEDOUT',
      });
    },
  );
});
