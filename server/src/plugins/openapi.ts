import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { App } from '../context';
import { errorSchema } from '../errors';

/** Documents every route from its zod schemas, its `config.access` and the shared error body. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chalkstep API', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema = {}, route } = document;
      const { access = [] } = route.config ?? {};
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          security: access === 'public' ? [] : access.map((scope) => ({ accessToken: [scope] })),
          response: { ...(schema.response ?? {}), default: errorSchema },
        },
      });
    },
    transformObject: jsonSchemaTransformObject,
  });
}
