import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { MESSAGES } from '../../locales';
import { createNoticePage, renderForm } from '../../web/page';
import { registerLinkRoutes } from '../links/link-routes';
import { replacePassword } from './authentication-service';
import { newPasswordSchema } from './schemas';

export function registerPasswordResetPages(app: App, context: AppContext): void {
  registerLinkRoutes(app, context, {
    purpose: 'reset_password',
    formSchema: z.object({ password: newPasswordSchema }),

    createFormPage({ account: { language } }, hasInvalidInput) {
      const { form, buttonLabel, fieldLabel, fieldError } = MESSAGES[language].passwordReset;
      const error = hasInvalidInput ? fieldError : undefined;
      return createNoticePage(language, form, {
        content: renderForm(buttonLabel, { field: { name: 'password', label: fieldLabel, error } }),
      });
    },

    async applyForm(transaction, { account }, { password }) {
      const change = { accountId: account.id, password, keptTokenIds: [] };
      await replacePassword(transaction, change, context.clock.getNow());
      // A parent who forgot the password may have used up both limits by guessing it.
      await context.rateLimiter.clear(transaction, 'signInByEmail', account.email);
      await context.rateLimiter.clear(transaction, 'parentPassword', account.id);
      const { done } = MESSAGES[account.language].passwordReset;
      return createNoticePage(account.language, done, { tone: 'success' });
    },
  });
}
