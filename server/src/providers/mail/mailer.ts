export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepted the message. */
  sendMail(mail: Mail): Promise<void>;
}
