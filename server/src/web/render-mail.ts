import type { Config } from '../config';
import { MESSAGES } from '../locales';
import type { MailText } from '../locales/en';
import type { Mail } from '../providers/mail/mailer';
import type { Language } from '../tutor/learner';
import { html } from './html';
import { getPageUrl } from './page-url';
import { FONT_FAMILY, LIGHT_COLORS as COLORS } from './theme';

/** Mail clients drop stylesheets, so every style is inline. */
const STYLES = {
  body: `margin:0;padding:24px 16px;background:${COLORS.surface};color:${COLORS.foreground};font:16px/1.55 ${FONT_FAMILY}`,
  card: `max-width:480px;margin:0 auto;padding:24px;border:1px solid ${COLORS.border};border-radius:16px;background:${COLORS.background}`,
  brand: `margin:0;font-size:20px;font-weight:800;color:${COLORS.primaryText}`,
  heading: 'margin:16px 0 8px;font-size:24px;line-height:1.25',
  button: `display:block;margin:24px 0;padding:15px;border-radius:16px;background:${COLORS.primary};color:${COLORS.onPrimary};font-weight:700;text-align:center;text-decoration:none`,
  note: `font-size:14px;color:${COLORS.muted}`,
  link: `color:${COLORS.primaryText}`,
};

export function renderMail(
  config: Pick<Config, 'PUBLIC_URL' | 'OPERATOR_NAME' | 'OPERATOR_ADDRESS'>,
  { email, language }: { email: string; language: Language },
  { subject, paragraphs, buttonLabel, notes }: MailText,
  buttonUrl: string,
): Mail {
  const privacyLabel = MESSAGES[language].footer.privacy;
  const privacyUrl = getPageUrl(config, '/privacy', language);
  const sender = `${config.OPERATOR_NAME} · ${config.OPERATOR_ADDRESS}`;
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.card}">
          <p style="${STYLES.brand}">Chalkstep</p>
          <h1 style="${STYLES.heading}">${subject}</h1>
          ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
          <a href="${buttonUrl}" style="${STYLES.button}">${buttonLabel}</a>
          ${notes.map((note) => html`<p style="${STYLES.note}">${note}</p>`)}
          <p style="${STYLES.note}">
            <a href="${privacyUrl}" style="${STYLES.link}">${privacyLabel}</a><br />${sender}
          </p>
        </div>
      </body>
    </html>`;
  return {
    to: email,
    subject,
    text: [
      ...paragraphs,
      `${buttonLabel}\n${buttonUrl}`,
      ...notes,
      `${privacyLabel}\n${privacyUrl}`,
      sender,
    ].join('\n\n'),
    html: document.markup,
  };
}
