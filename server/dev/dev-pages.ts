import { z } from 'zod';
import type { App, AppContext } from '../src/context';
import type { Mail } from '../src/providers/mail/mailer';
import { html, type Html } from '../src/web/html';
import { PAGE_ROUTE_OPTIONS, sendPage } from '../src/web/page';
import { getButtonUrl, type FakeMailer } from './fake-mailer';
import type { FakeTranscriber } from './fake-transcriber';
import { SEED_FAMILIES, SEED_PASSWORD, SEED_PIN } from './seed-data';

const { config: routeConfig } = PAGE_ROUTE_OPTIONS;

function renderMailCard(mail: Mail): Html {
  return html`<section class="card">
    <h2>${mail.subject}</h2>
    <p class="muted">To ${mail.to}</p>
    <a href="${getButtonUrl(mail)}">Open the link</a>
    <details>
      <summary>Show the message</summary>
      <iframe
        title="${mail.subject}"
        srcdoc="${mail.html}"
        sandbox
        width="100%"
        height="720"
      ></iframe>
    </details>
  </section>`;
}

function renderOverview(transcript: string): Html {
  return html`<h1>Dev server</h1>
    <section class="card">
      <h2>Logins</h2>
      ${SEED_FAMILIES.map(({ email }) => html`<p>${email}</p>`)}
      <p class="muted">Password ${SEED_PASSWORD}. Every PIN is ${SEED_PIN}.</p>
    </section>
    <section class="card">
      <h2>Mail</h2>
      <a href="/dev/mail">Open the inbox</a>
    </section>
    <form class="card" method="post" action="/dev/transcript">
      <h2>Voice input</h2>
      <label for="text">Without TRANSCRIPTION_BASE_URL, every recording is heard as</label>
      <input id="text" name="text" value="${transcript}" />
      <button>Save</button>
    </form>`;
}

export function registerDevPages(
  app: App,
  { config }: AppContext,
  mailer: FakeMailer,
  transcriber: FakeTranscriber,
): void {
  const pageOptions = { language: 'en', isDocument: true } as const;

  app.get('/dev', PAGE_ROUTE_OPTIONS, (_request, reply) => {
    const content = renderOverview(transcriber.transcript);
    return sendPage(reply, config, { ...pageOptions, title: 'Dev server', content });
  });

  app.post(
    '/dev/transcript',
    { config: routeConfig, schema: { body: z.object({ text: z.string() }) } },
    (request, reply) => {
      transcriber.transcript = request.body.text;
      return reply.redirect('/dev', 303);
    },
  );

  app.get('/dev/mail', PAGE_ROUTE_OPTIONS, (_request, reply) => {
    const content = html`<h1>Inbox</h1>
      <p class="muted">${mailer.sentMails.length} sent since the server started, newest first.</p>
      ${mailer.sentMails.toReversed().map(renderMailCard)}`;
    return sendPage(reply, config, { ...pageOptions, title: 'Inbox', content });
  });

  app.get('/dev/mail.json', PAGE_ROUTE_OPTIONS, () =>
    mailer.sentMails.map(({ to, subject, text }) => ({ to, subject, text })),
  );
}
