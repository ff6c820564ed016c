import type { Mail, Mailer } from '../src/providers/mail/mailer';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  readonly sentMails: Mail[];
  /** While true, `sendMail` rejects as a refusing SMTP server would. */
  isRefusing: boolean;
}

export function createFakeMailer(): FakeMailer {
  const mailer: FakeMailer = {
    sentMails: [],
    isRefusing: false,
    async sendMail(mail) {
      if (mailer.isRefusing) throw new Error('The fake mailer is set to refuse mail');
      mailer.sentMails.push(mail);
    },
  };
  return mailer;
}
