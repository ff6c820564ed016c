import type { App, AppContext } from '../context';

export async function registerFamilyModules(app: App, context: AppContext): Promise<void> {
  await Promise.resolve([app, context]);
}
