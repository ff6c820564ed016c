import type { Mail, Mailer } from '../src/providers/mail/mailer';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  readonly sentMails: Mail[];
  /** `sendMail` rejects mail to these addresses, as a refusing SMTP server would. */
  readonly refusedRecipients: Set<string>;
}

export function createFakeMailer(): FakeMailer {
  const sentMails: Mail[] = [];
  const refusedRecipients = new Set<string>();
  return {
    sentMails,
    refusedRecipients,
    async sendMail(mail) {
      if (refusedRecipients.has(mail.to)) throw new Error('The fake mailer refuses this recipient');
      sentMails.push(mail);
    },
  };
}

/** Returns the URL of the mail's button, which is the first one in its text. */
export function getButtonUrl(mail: Pick<Mail, 'text'>): string {
  const url = /^https?:\/\/\S+$/m.exec(mail.text)?.[0];
  if (!url) throw new Error('The mail contains no URL');
  return url;
}
