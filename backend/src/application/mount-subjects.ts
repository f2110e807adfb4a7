import { API_PREFIX } from '@pet-clinic/contracts/common';
import type { FastifyRequest } from 'fastify';

import type { RateLimits } from './rate-limits';
import { authenticateKey } from '../clinic-system';
import type { Backend } from '../common/backend';
import type { Api } from '../common/subject';
import { authenticateOwner } from '../identity';

interface Audience {
  routes: 'publicRoutes' | 'ownerRoutes' | 'clinicRoutes';
  prefix: string;
  bodyLimit: number;
  guard?: { scheme: keyof RateLimits; check(backend: Backend, request: FastifyRequest): Promise<void> };
}

const MB = 2 ** 20;

const AUDIENCES: Audience[] = [
  { routes: 'publicRoutes', prefix: API_PREFIX, bodyLimit: MB },
  {
    routes: 'ownerRoutes',
    prefix: API_PREFIX,
    bodyLimit: MB,
    guard: { scheme: 'ownerToken', check: authenticateOwner },
  },
  {
    routes: 'clinicRoutes',
    prefix: `${API_PREFIX}/clinic-system`,
    bodyLimit: 8 * MB,
    guard: { scheme: 'clinicKey', check: authenticateKey },
  },
];

export function mountSubjects(app: Api, backend: Backend, limits: RateLimits): void {
  for (const { routes, prefix, bodyLimit, guard } of AUDIENCES) {
    for (const subject of backend.subjects) {
      const mount = async (api: Api): Promise<void> => {
        if (guard) {
          api.addHook('onRequest', (request) => guard.check(backend, request));
          api.addHook('onRequest', limits[guard.scheme]);
        }
        api.addHook('onRoute', (route) => {
          route.bodyLimit ??= bodyLimit;
          route.schema = {
            ...route.schema,
            tags: [subject.name],
            security: guard && [{ [guard.scheme]: [] }],
          };
          // A route succeeds with the one status that its schema declares.
          const status = Number(Object.keys(route.schema.response ?? {})[0] ?? 200);
          const { handler } = route;
          route.handler = (request, reply) => handler.call(api, request, reply.code(status));
        });
        await subject[routes]?.(api, backend);
      };
      app.register(mount, { prefix });
    }
  }
}
