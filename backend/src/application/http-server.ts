import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import Fastify, { type FastifySerializerCompiler, type onRequestHookHandler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

import { describeApi } from './api-docs';
import { replyWithError } from './error-replies';
import { RequestLog } from './log';
import { mountSubjects } from './mount-subjects';
import { servePages } from './pages';
import { wordProblemsPlainly } from './plain-messages';
import { limitRates } from './rate-limits';
import { addReplyHeaders } from './reply-headers';
import type { Settings } from './settings';
import type { Backend } from '../common/backend';
import type { Api } from '../common/subject';

export interface HttpExtras {
  webDir?: string;
  intercept?: onRequestHookHandler;
}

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
  settings: Settings,
  { webDir, intercept }: HttpExtras,
): Promise<Api> {
  const app: Api = Fastify({
    loggerInstance: backend.log,
    logController: new RequestLog(),
    // Each line names its own request, which is cheaper than a logger for every request.
    childLoggerFactory: (log) => log,
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: 10 * MINUTE_MS,
    frameworkErrors: replyWithError,
    return503OnClosing: false,
  });
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(replyWithError);
  wordProblemsPlainly();
  acceptEmptyJson(app);

  addReplyHeaders(app, backend, settings.allowedOrigins);
  const limits = await limitRates(app, backend.mode, settings.rateLimits);
  if (intercept) app.addHook('onRequest', intercept);

  await describeApi(app);
  mountSubjects(app, backend, limits);
  await app.register(servePages, { webDir });
  return app;
}
