import { SERVER_TIME_HEADER } from '@pet-clinic/contracts/common';
import cors from 'cors';

import type { Backend } from '../common/backend';
import type { Api } from '../common/subject';

const REQUEST_ID_HEADER = 'x-request-id';

// Expo's development server runs on another port of the same machine.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** All that a JSON reply needs. Pages get the full set of security headers in their own scope. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'cross-origin-resource-policy': 'same-origin',
};

export function addReplyHeaders(app: Api, { clock, mode }: Backend, allowedOrigins: string[]): void {
  const answerOrigin = cors({
    origin: mode === 'demo' ? [LOOPBACK_ORIGIN, ...allowedOrigins] : allowedOrigins,
    exposedHeaders: [SERVER_TIME_HEADER, REQUEST_ID_HEADER],
    maxAge: 7200,
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply
      .headers(API_HEADERS)
      .header(SERVER_TIME_HEADER, clock.now().toISOString())
      .header(REQUEST_ID_HEADER, request.id);
    if (request.headers.origin) answerOrigin(request.raw, reply.raw, done);
    else done();
  });
}
