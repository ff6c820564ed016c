import type { App, AppContext } from '../context';
import { registerPages } from '../web/register-pages';
import { registerAccountRoutes } from './accounts/account-routes';
import { registerAuthenticationRoutes } from './accounts/authentication-routes';
import { registerPasswordResetPages } from './accounts/password-reset-pages';
import { registerDashboardRoutes } from './dashboard/routes';
import { registerDeletionPages } from './deletion/pages';
import { registerRetentionTask } from './deletion/retention';
import { registerPurgeTask } from './deletion/service';
import { registerFamilyExportRoutes } from './family-export/routes';
import { registerLegalPages } from './legal/pages';
import { registerLegalRoutes } from './legal/routes';
import { registerAccountLinkTask } from './links/account-link-mail';
import { registerConfirmationPages } from './profiles/confirmation-pages';
import { registerFollowUpTask } from './profiles/confirmation-service';
import { registerProfileRoutes } from './profiles/routes';
import { registerSubscriptionRoutes } from './subscriptions/routes';
import { registerSubscriptionTasks } from './subscriptions/subscription-service';

/** Registers the routes, pages and tasks that serve the account holder. */
export async function registerFamilyModules(app: App, context: AppContext): Promise<void> {
  registerAuthenticationRoutes(app, context);
  registerAccountRoutes(app, context);
  registerProfileRoutes(app, context);
  registerDashboardRoutes(app, context);
  registerFamilyExportRoutes(app, context);
  registerSubscriptionRoutes(app, context);
  registerLegalRoutes(app, context);

  await registerPages(app, context, [
    registerConfirmationPages,
    registerPasswordResetPages,
    registerDeletionPages,
    registerLegalPages,
  ]);

  registerAccountLinkTask(context);
  registerFollowUpTask(context);
  registerSubscriptionTasks(context);
  registerPurgeTask(context);
  registerRetentionTask(context);
}
