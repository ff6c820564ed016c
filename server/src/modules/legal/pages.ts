import type { App, AppContext } from '../../context';
import { html, type Html } from '../../web/html';
import { getRequestLanguage, PAGE_ROUTE_OPTIONS, sendPage } from '../../web/page';
import { LEGAL_DOCUMENT_NAMES, type LegalDocument } from './schemas';
import { getLegalDocument } from './service';

function renderSection({ heading, paragraphs, links }: LegalDocument['sections'][number]): Html {
  return html`<section>
    <h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    ${links.map(({ label, url }) => html`<p><a href="${url}">${label}</a></p>`)}
  </section>`;
}

export function registerLegalPages(app: App, { config }: AppContext): void {
  for (const name of LEGAL_DOCUMENT_NAMES) {
    app.get(`/${name}`, PAGE_ROUTE_OPTIONS, (request, reply) => {
      const language = getRequestLanguage(request);
      const { title, updatedLabel, updatedOn, sections } = getLegalDocument(config, name, language);
      const date = new Date(updatedOn).toLocaleDateString(language, {
        dateStyle: 'long',
        timeZone: 'UTC',
      });
      const content = html`<h1>${title}</h1>
        <p class="muted">${updatedLabel} ${date}</p>
        ${sections.map(renderSection)}`;
      return sendPage(reply, config, { language, title, content, isDocument: true });
    });
  }
}
