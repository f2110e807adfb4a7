import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Backend } from './backend';
import type { Reactions } from './unit-of-work';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, backend: Backend) => void | Promise<void>;

/** Runs at start and then at intervals, on every server, so it must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(backend: Backend): Promise<unknown>;
}

/** All that one part of the product adds to the server. Each set of routes has a Fastify scope of its own. */
export interface Subject {
  name: string;
  publicRoutes?: Routes;
  /** Behind an owner's token: `request.userId` is set. */
  ownerRoutes?: Routes;
  /** Under /clinic-system, behind a key: `request.reach` is set. */
  clinicRoutes?: Routes;
  reactions?: Reactions;
  jobs?: Job[];
}

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}
