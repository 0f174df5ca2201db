import { errorReply } from '@eightcount/contract/schemas/common';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../core/context';
import { guard } from '../middleware/access';
import { parseBodies } from '../middleware/bodies';
import { answerErrors } from '../middleware/errors';
import { logRequests } from '../middleware/requestLog';
import type { Endpoint } from './endpoint';
import { endpoints } from './endpoints';

const MAX_JSON_BYTES = 64 * 1024;

/** Parsing a reply drops what its schema doesn't name. The schema is compiled when it is first needed. */
function serializerOf(schema: z.ZodType): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}

function register(app: FastifyInstance, context: Context, { route, handle }: Endpoint): void {
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.upload?.maxBytes,
    schema: {
      summary: route.summary,
      description: `Access: ${route.access}`,
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      ...(route.upload && { consumes: [route.upload.contentType] }),
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: { ...(route.reply && { 200: route.reply }), '4xx': errorReply },
    },
    onRequest: guard(context, route.access),
    async handler(request, reply) {
      const { params, query, body, caller } = request;
      const result = await handle(context, { params, query, body, ...caller, http: { request, reply } });
      if (reply.sent) return reply;
      return route.reply ? result : reply.code(204).send();
    },
  });
}

export function registerEndpoints(app: FastifyInstance, context: Context, list: Endpoint[]): void {
  for (const each of list) register(app, context, each);
}

export async function createApi(context: Context): Promise<FastifyInstance> {
  const { TRUSTED_PROXIES } = context.settings;
  const app = Fastify({ bodyLimit: MAX_JSON_BYTES, trustProxy: TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerOf(schema));
  parseBodies(app);
  app.decorateRequest('caller', null);
  // A phone's HTTP cache would keep personal replies past the sign-out.
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  answerErrors(app, context.log);
  logRequests(app, context.log);

  // Signed media links are meant to be played from anywhere.
  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await app.register(multipart, { limits: { files: 1, fields: 20, fieldSize: 4096 } });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Eightcount', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  registerEndpoints(app, context, endpoints);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
