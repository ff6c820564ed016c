import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Config } from '../config';
import { MESSAGES } from '../locales';
import type { Notice } from '../locales/en';
import { LANGUAGES, type Language } from '../tutor/learner';
import { AVATAR_SVG } from './avatar';
import { html, type Html } from './html';
import { getPageUrl } from './page-url';
import { STYLESHEET } from './theme';

export const PAGE_ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

export interface Page {
  language: Language;
  title: string;
  content: Html;
  isDocument?: boolean;
}

const BADGE_PATHS = { success: 'M5 12.5l4.5 4.5L19 7.5', warning: 'M12 5v9m0 5v.01' };

interface NoticeOptions {
  tone?: keyof typeof BADGE_PATHS;
  /** Shown under the message: details or a form. */
  content?: Html;
}

/** A page with the avatar, a title and one message. */
export function createNoticePage(
  language: Language,
  { title, message }: Notice,
  { tone, content }: NoticeOptions = {},
): Page {
  const badge =
    tone &&
    html`<svg class="badge ${tone}" viewBox="0 0 24 24" aria-hidden="true">
      <path d="${BADGE_PATHS[tone]}" />
    </svg>`;
  return {
    language,
    title,
    content: html`<div class="illustration">${AVATAR_SVG}${badge}</div>
      <h1>${title}</h1>
      <p class="muted">${message}</p>
      ${content}`,
  };
}

interface FormField {
  name: 'email' | 'password';
  label: string;
  value?: string;
  error?: string;
}

/** A form that posts to the page's own URL. */
export function renderForm(
  buttonLabel: string,
  { field, isDestructive = false }: { field?: FormField; isDestructive?: boolean } = {},
): Html {
  return html`<form method="post">
    ${
      field &&
      html`<label for="field">${field.label}</label>
        <input
          id="field"
          name="${field.name}"
          type="${field.name}"
          value="${field.value}"
          autocomplete="${field.name === 'password' ? 'new-password' : 'email'}"
          aria-invalid="${String(Boolean(field.error))}"
          aria-describedby="field-error"
          required
        />
        <p id="field-error" class="error" role="alert">${field.error}</p>`
    }
    <button class="${isDestructive && 'destructive'}">${buttonLabel}</button>
  </form>`;
}

export function sendPage(
  reply: FastifyReply,
  config: Pick<Config, 'PUBLIC_URL' | 'SUPPORT_EMAIL'>,
  { language, title, content, isDocument }: Page,
): FastifyReply {
  const { footer } = MESSAGES[language];
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Chalkstep</title>
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        <header>Chalkstep</header>
        <main class="${isDocument && 'document'}">${content}</main>
        <footer>
          <a href="${getPageUrl(config, '/privacy', language)}">${footer.privacy}</a>
          <a href="${getPageUrl(config, '/terms', language)}">${footer.terms}</a>
          <a href="mailto:${config.SUPPORT_EMAIL}">${footer.support}</a>
        </footer>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(document.markup);
}

const languageSchema = z.enum(LANGUAGES);

/** Returns the `language` query parameter, else the first supported Accept-Language, else English. */
export function getRequestLanguage(request: FastifyRequest): Language {
  const query = z.object({ language: languageSchema }).safeParse(request.query);
  if (query.success) return query.data.language;
  const acceptedLanguages = (request.headers['accept-language'] ?? '')
    .split(',')
    .flatMap((range) => languageSchema.safeParse(range.trim().split(/[-;]/)[0]).data ?? []);
  return acceptedLanguages[0] ?? 'en';
}
