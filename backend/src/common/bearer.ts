import type { FastifyRequest } from 'fastify';

import { digestOf } from './ids';

/** Tokens and keys are stored only as this digest. */
export const bearerDigest = (request: FastifyRequest): string =>
  digestOf(/^bearer\s+(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
