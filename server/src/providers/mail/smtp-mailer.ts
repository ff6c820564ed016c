import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../../clock';
import type { Config } from '../../config';
import type { Mailer } from './mailer';

export function createSmtpMailer(
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM' | 'SUPPORT_EMAIL'>,
  timeoutMs = 8 * SECOND_MS,
): Mailer {
  const transport = createTransport(
    {
      url: config.SMTP_URL,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    },
    { from: { name: 'Chalkstep', address: config.MAIL_FROM }, replyTo: config.SUPPORT_EMAIL },
  );
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
