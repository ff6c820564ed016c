import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { MESSAGES } from '../../locales';
import { getClientAddress } from '../../plugins/client-address';
import type { Language } from '../../tutor/learner';
import { html, type Html } from '../../web/html';
import {
  createNoticePage,
  getRequestLanguage,
  PAGE_ROUTE_OPTIONS,
  renderForm,
  sendPage,
  type Page,
} from '../../web/page';
import { emailSchema } from '../accounts/schemas';
import { requestAccountLink } from '../links/account-link-mail';
import { registerLinkRoutes } from '../links/link-routes';
import { LINK_TYPES } from '../links/link-tokens';
import { deleteAccount } from './service';

const requestFormSchema = z.object({ email: z.string() }).catch({ email: '' });

function renderStoreNote(language: Language): Html {
  return html`<p class="card">${MESSAGES[language].accountDeletion.storeNote}</p>`;
}

function createRequestPage(language: Language, rejectedEmail?: string): Page {
  const { requestForm, requestButtonLabel, fieldLabel, fieldError } =
    MESSAGES[language].accountDeletion;
  const error = rejectedEmail === undefined ? undefined : fieldError;
  const field = { name: 'email', label: fieldLabel, value: rejectedEmail, error } as const;
  return createNoticePage(language, requestForm, {
    content: html`${renderForm(requestButtonLabel, { field })} ${renderStoreNote(language)}`,
  });
}

/** Lets a parent who no longer has the app delete the account through a mailed link. */
export function registerDeletionPages(app: App, context: AppContext): void {
  const { config } = context;
  const { path } = LINK_TYPES.delete_account;

  app.get(path, PAGE_ROUTE_OPTIONS, (request, reply) =>
    sendPage(reply, config, createRequestPage(getRequestLanguage(request))),
  );

  app.post(path, PAGE_ROUTE_OPTIONS, async (request, reply) => {
    const language = getRequestLanguage(request);
    const typedEmail = requestFormSchema.parse(request.body).email;
    const email = emailSchema.safeParse(typedEmail).data;
    if (!email) return sendPage(reply.code(400), config, createRequestPage(language, typedEmail));

    const clientAddress = getClientAddress(request);
    await requestAccountLink(context, { purpose: 'delete_account', email, clientAddress });
    const { requested } = MESSAGES[language].accountDeletion;
    return sendPage(reply, config, createNoticePage(language, requested, { tone: 'success' }));
  });

  registerLinkRoutes(app, context, {
    purpose: 'delete_account',
    formSchema: z.unknown(),

    createFormPage({ account: { language, email } }) {
      const { form, buttonLabel } = MESSAGES[language].accountDeletion;
      return createNoticePage(language, form(email), {
        tone: 'warning',
        content: html`${renderStoreNote(language)}
        ${renderForm(buttonLabel, { isDestructive: true })}`,
      });
    },

    async applyForm(transaction, { account: { id, language } }) {
      await deleteAccount(transaction, id);
      return createNoticePage(language, MESSAGES[language].accountDeletion.done, {
        tone: 'success',
        content: renderStoreNote(language),
      });
    },
  });
}
