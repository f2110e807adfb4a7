import { randomUUID } from 'node:crypto';

import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { SERVER_TIME_HEADER } from '@pet-clinic/contracts/common';
import Fastify, { type FastifySerializerCompiler, type onRequestHookHandler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

import { serveApiDocs } from './api-docs';
import { replyWithError } from './error-replies';
import { mountSubjects } from './mount-subjects';
import type { Backend } from '../common/backend';
import { notFound } from '../common/refusal';
import type { Api } from '../common/subject';

// Expo's development server runs on another port of the same machine.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Parsing drops every field that a reply's schema does not name, and is much faster than zod's encoding. */
const serializerCompiler: FastifySerializerCompiler<ZodType> =
  ({ schema }) =>
  (reply) =>
    JSON.stringify(schema.parse(reply));

/** Many clients label every POST as JSON, including one with nothing to send. */
function acceptEmptyJson(app: Api): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    parse(request, body || '{}', done),
  );
}

export async function buildHttpServer(
  backend: Backend,
  intercept: onRequestHookHandler,
  webDir?: string,
): Promise<Api> {
  const app: Api = Fastify({
    loggerInstance: backend.log,
    genReqId: () => randomUUID(),
    frameworkErrors: replyWithError,
    return503OnClosing: false,
  });
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(replyWithError);
  acceptEmptyJson(app);

  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
  });
  // The demo is served over plain HTTP, also to phones on the same network.
  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, backend.clock.now().toISOString());
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
    done();
  });
  app.addHook('onRequest', intercept);

  await serveApiDocs(app);
  mountSubjects(app, backend);
  if (webDir) await app.register(staticFiles, { root: webDir, dotfiles: 'ignore' });
  app.setNotFoundHandler((request, reply) => {
    const isAppRoute = webDir && request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url);
    if (!isAppRoute) throw notFound('page');
    return reply.sendFile('index.html');
  });
  return app;
}
