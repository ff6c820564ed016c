import { getButtonUrl } from '../../dev/fake-mailer';
import type { TestApp } from './test-app';

/** Returns the path of the link in the most recent mail. */
export function getLatestLinkPath({ mailer }: TestApp) {
  const mail = mailer.sentMails.at(-1);
  if (!mail) throw new Error('No mail was sent');
  return new URL(getButtonUrl(mail)).pathname;
}

export function submitForm({ app }: TestApp, url: string, fields: Record<string, string> = {}) {
  return app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });
}

export function getPageHeading(response: { body: string }) {
  return /<h1>(.*)<\/h1>/.exec(response.body)?.[1];
}
