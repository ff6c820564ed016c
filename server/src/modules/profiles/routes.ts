import type { z } from 'zod';
import type { App, AppContext } from '../../context';
import type { Profile } from '../../db/schema/profiles';
import { getPrincipal } from '../../plugins/authentication';
import { idParamsSchema, NO_CONTENT } from '../request-schemas';
import { deleteProfile } from '../deletion/service';
import { sendConfirmation } from './confirmation-service';
import { resetPin, unlockProfile } from './pin-service';
import { createProfile, describeProfile, updateProfile } from './profile-service';
import { listProfiles } from './profile-store';
import {
  newProfileSchema,
  pinBodySchema,
  profileListSchema,
  profileSchema,
  profileUpdateSchema,
  unlockedProfileSchema,
} from './schemas';

export function registerProfileRoutes(app: App, context: AppContext): void {
  const createResponse = (profile: Profile): z.infer<typeof profileSchema> =>
    describeProfile(profile, context.clock.getNow());

  app.get(
    '/profiles',
    {
      config: { access: ['account', 'parent'] },
      schema: { operationId: 'listProfiles', response: { 200: profileListSchema } },
    },
    async (request) => {
      const profiles = await listProfiles(context.database, getPrincipal(request).accountId);
      return { items: profiles.map(createResponse), nextCursor: null };
    },
  );

  app.post(
    '/profiles',
    {
      config: { access: ['parent'] },
      schema: {
        operationId: 'createProfile',
        description: 'A child profile is saved even when its confirmation mail fails.',
        body: newProfileSchema,
        response: { 200: profileSchema },
      },
    },
    (request) =>
      createProfile(context, getPrincipal(request).accountId, request.body).then(createResponse),
  );

  app.patch(
    '/profiles/:id',
    {
      config: { access: ['parent', 'learner'] },
      schema: {
        operationId: 'updateProfile',
        description: 'A learner token can change only its own language.',
        params: idParamsSchema,
        body: profileUpdateSchema,
        response: { 200: profileSchema },
      },
    },
    (request) =>
      updateProfile(context, getPrincipal(request), request.params.id, request.body).then(
        createResponse,
      ),
  );

  app.delete(
    '/profiles/:id',
    {
      config: { access: ['parent'] },
      schema: { operationId: 'deleteProfile', params: idParamsSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      const { accountId } = getPrincipal(request);
      await deleteProfile(context.database, { accountId, profileId: request.params.id });
      return reply.code(204).send();
    },
  );

  app.post(
    '/profiles/:id/unlock',
    {
      config: { access: ['account'] },
      schema: {
        operationId: 'unlockProfile',
        params: idParamsSchema,
        body: pinBodySchema,
        response: { 200: unlockedProfileSchema },
      },
    },
    async (request) => {
      const { accessToken, profile } = await unlockProfile(
        context,
        getPrincipal(request),
        request.params.id,
        request.body.pin,
      );
      return { accessToken, profile: createResponse(profile) };
    },
  );

  app.put(
    '/profiles/:id/pin',
    {
      config: { access: ['parent'] },
      schema: {
        operationId: 'resetPin',
        params: idParamsSchema,
        body: pinBodySchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { accountId } = getPrincipal(request);
      await resetPin(context, { accountId, profileId: request.params.id }, request.body.pin);
      return reply.code(204).send();
    },
  );

  app.post(
    '/profiles/:id/confirmation-mail',
    {
      config: { access: ['parent'] },
      schema: {
        operationId: 'resendConfirmation',
        params: idParamsSchema,
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      const { accountId } = getPrincipal(request);
      return createResponse(
        await sendConfirmation(context, { accountId, profileId: request.params.id }),
      );
    },
  );
}
