import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import type { App, AppContext } from '../context';
import { registerCapabilitiesModule } from './capabilities/routes';
import { registerLearningPathModule } from './learning-path/routes';
import { registerPhotosModule } from './photos/routes';
import { registerPracticeModule } from './practice/routes';
import { registerProblemsModule } from './problems/routes';
import { registerSafetyModule } from './safety/routes';
import { registerSessionsModule } from './sessions/routes';
import { registerSpeechModule } from './speech/routes';
import { registerTranscriptionsModule } from './transcriptions/routes';
import { registerTutoringModule } from './tutoring/routes';
import { registerVideosModule } from './videos/routes';

/** A client sends one message, which holds its access token. */
const MAX_SOCKET_MESSAGE_BYTES = 1024;

export async function registerLessonModules(app: App, context: AppContext): Promise<void> {
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  app.addHook('onClose', () => context.tutorEngine.close());

  registerCapabilitiesModule(app, context);
  registerProblemsModule(app, context);
  registerPhotosModule(app, context);
  registerTranscriptionsModule(app, context);
  registerSessionsModule(app, context);
  registerTutoringModule(app, context);
  registerSafetyModule(app, context);
  registerSpeechModule(app, context);
  registerLearningPathModule(app, context);
  registerPracticeModule(app, context);
  registerVideosModule(app, context);
}
