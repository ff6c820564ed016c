import type { App, AppContext } from '../context';

export type LessonProviders = object;

export async function registerLessonModules(app: App, context: AppContext): Promise<void> {
  await Promise.resolve([app, context]);
}
