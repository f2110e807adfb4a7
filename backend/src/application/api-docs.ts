import swagger from '@fastify/swagger';
import { API_PREFIX, problemSchema } from '@pet-clinic/contracts/common';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Api } from '../common/subject';

export async function describeApi(app: Api): Promise<void> {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pet Clinic API', version: '1' },
      components: { securitySchemes: { ownerToken: bearer, clinicKey: bearer } },
    },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: { ...schema, response: { ...(schema?.response as object), default: problemSchema } },
      }),
  });
  app.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => app.swagger());
}
