import { z } from 'zod';
import type { App, AppContext } from '../../context';
import type { Profile } from '../../db/schema/profiles';
import { MESSAGES } from '../../locales';
import { html } from '../../web/html';
import { createNoticePage, renderForm } from '../../web/page';
import { registerLinkRoutes } from '../links/link-routes';
import type { Link } from '../links/link-tokens';
import { confirmProfile } from './confirmation-service';

function getLinkedProfile({ profile, token }: Link): Profile {
  if (!profile) throw new Error(`Confirmation token ${token.id} has no profile`);
  return profile;
}

export function registerConfirmationPages(app: App, context: AppContext): void {
  registerLinkRoutes(app, context, {
    purpose: 'confirm_profile',
    formSchema: z.unknown(),

    createFormPage(link) {
      const { language } = link.account;
      const { form, consent, buttonLabel } = MESSAGES[language].confirmation;
      return createNoticePage(language, form(getLinkedProfile(link).firstName), {
        content: html`<p class="card">${consent}</p>
          ${renderForm(buttonLabel)}`,
      });
    },

    async applyForm(transaction, link) {
      const { id: profileId, firstName } = getLinkedProfile(link);
      const { id: accountId, language } = link.account;
      await confirmProfile(transaction, { accountId, profileId }, context.clock.getNow());
      const notice = MESSAGES[language].confirmation.done(firstName);
      return createNoticePage(language, notice, { tone: 'success' });
    },
  });
}
