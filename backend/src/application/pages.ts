import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import swaggerUi from '@fastify/swagger-ui';
import { API_PREFIX } from '@pet-clinic/contracts/common';
import type { FastifyInstance } from 'fastify';

import { notFound } from '../common/refusal';

const NOT_A_SCREEN = /^\/(api|_expo|assets)\//;
// Expo names each file in these folders after its content.
const HASHED_FILE = /^\/(_expo\/static|assets)\//;

const PAGE_POLICY = {
  // Private pictures and PDFs are fetched with the owner's token, and shown from memory.
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  // The demo is served over plain HTTP, also to phones on the same network.
  upgradeInsecureRequests: null,
};

/** The API reference and the app's web build. Their hooks stay in this scope, off the API's path. */
export async function servePages(pages: FastifyInstance, { webDir }: { webDir?: string }): Promise<void> {
  await pages.register(helmet, { contentSecurityPolicy: { directives: PAGE_POLICY } });
  pages.addHook('onSend', async ({ url }, reply) => {
    if (reply.statusCode >= 400) return;
    reply
      .header('cache-control', HASHED_FILE.test(url) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .header('vary', 'accept-encoding');
  });

  await pages.register(swaggerUi, { routePrefix: `${API_PREFIX}/docs` });
  if (webDir) await pages.register(staticFiles, { root: webDir, dotfiles: 'ignore', preCompressed: true });
  pages.setNotFoundHandler(({ method, url }, reply) => {
    if (!webDir || method !== 'GET' || NOT_A_SCREEN.test(url)) throw notFound('page');
    return reply.sendFile('index.html');
  });
}
