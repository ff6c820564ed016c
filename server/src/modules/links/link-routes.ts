import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { App, AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import type { LinkPurpose } from '../../db/schema/tokens';
import { MESSAGES } from '../../locales';
import {
  createNoticePage,
  getRequestLanguage,
  PAGE_ROUTE_OPTIONS,
  sendPage,
  type Page,
} from '../../web/page';
import { consumeLink, findLink, LINK_TYPES, type Link } from './link-tokens';

interface LinkFlow<Form> {
  purpose: LinkPurpose;
  formSchema: z.ZodType<Form>;
  createFormPage(link: Link, hasInvalidInput: boolean): Page;
  /** Runs in the transaction that consumes the token, and returns the page to show. */
  applyForm(transaction: Transaction, link: Link, form: Form): Promise<Page>;
}

/**
 * Serves a mailed link. GET only shows a form, because mail scanners open links; the form's POST
 * consumes the token.
 */
export function registerLinkRoutes<Form>(
  app: App,
  { config, database, clock }: AppContext,
  flow: LinkFlow<Form>,
): void {
  const { path, messageKey } = LINK_TYPES[flow.purpose];

  function sendUnusablePage(reply: FastifyReply, link: Link, isUsed: boolean): FastifyReply {
    const { language } = link.account;
    const messages = MESSAGES[language];
    const notice = isUsed
      ? { title: messages.usedLinkTitle, message: messages[messageKey].usedMessage }
      : { title: messages.expiredLinkTitle, message: messages[messageKey].expiredMessage };
    const page = createNoticePage(language, notice, { tone: isUsed ? 'success' : 'warning' });
    return sendPage(reply.code(410), config, page);
  }

  async function handleRequest(
    request: FastifyRequest<{ Params: { token: string } }>,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const now = clock.getNow();
    const link = await findLink(database, flow.purpose, request.params.token);
    if (!link) {
      const language = getRequestLanguage(request);
      const page = createNoticePage(language, MESSAGES[language].unknownLink, { tone: 'warning' });
      return sendPage(reply.code(404), config, page);
    }
    const { usedAt, expiresAt } = link.token;
    if (usedAt || expiresAt <= now) return sendUnusablePage(reply, link, usedAt !== null);
    if (request.method !== 'POST') return sendPage(reply, config, flow.createFormPage(link, false));

    const form = flow.formSchema.safeParse(request.body);
    if (!form.success) return sendPage(reply.code(400), config, flow.createFormPage(link, true));

    const resultPage = await database.transaction(async (transaction) =>
      (await consumeLink(transaction, link, now))
        ? flow.applyForm(transaction, link, form.data)
        : null,
    );
    return resultPage ? sendPage(reply, config, resultPage) : sendUnusablePage(reply, link, true);
  }

  app.route({
    ...PAGE_ROUTE_OPTIONS,
    method: ['GET', 'POST'],
    url: `${path}/:token`,
    handler: handleRequest,
  });
}
