import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import type { App, AppContext } from '../../context';
import { getPrincipal } from '../../plugins/authentication';
import type { JsonStream } from './json-stream';
import { familyExportSchema } from './schemas';
import { exportFamily } from './service';

/** A failure after the first byte closes the connection, so a client never sees a partial export. */
function sendJsonStream(reply: FastifyReply, json: JsonStream): FastifyReply {
  return reply
    .type('application/json; charset=utf-8')
    .send(Readable.from(json, { objectMode: false }));
}

export function registerFamilyExportRoutes(app: App, context: AppContext): void {
  app.get(
    '/account/export',
    {
      config: { access: ['parent'] },
      schema: { operationId: 'exportFamily', response: { 200: familyExportSchema } },
    },
    async (request, reply) =>
      sendJsonStream(reply, await exportFamily(context, getPrincipal(request).accountId)),
  );
}
