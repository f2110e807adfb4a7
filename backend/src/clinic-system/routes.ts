import {
  changesPageSchema,
  changesQuerySchema,
  checkInRequestSchema,
  checkInSchema,
  issuedKeySchema,
  keySummarySchema,
  newKeySchema,
} from '@pet-clinic/contracts/clinic-system';
import { idParamsSchema, noContentSchema, pageOf, pageQuerySchema } from '@pet-clinic/contracts/common';

import { readChanges } from './changes';
import { checkIn } from './check-in';
import { issueKey, listKeys, revokeKey } from './keys';
import { networkKeyOnly } from './reach';
import { snapshotOf } from '../common/backend';
import type { Routes } from '../common/subject';

export const clinicRoutes: Routes = (api, backend) => {
  api.get(
    '/keys',
    {
      onRequest: networkKeyOnly,
      schema: {
        summary: 'List live keys',
        querystring: pageQuerySchema,
        response: { 200: pageOf(keySummarySchema) },
      },
    },
    ({ query }) => listKeys(snapshotOf(backend), query),
  );

  api.post(
    '/keys',
    {
      onRequest: networkKeyOnly,
      schema: { summary: 'Issue a key', body: newKeySchema, response: { 201: issuedKeySchema } },
    },
    ({ body }) => issueKey(snapshotOf(backend), body),
  );

  api.delete(
    '/keys/:id',
    {
      onRequest: networkKeyOnly,
      schema: { summary: 'Revoke a key', params: idParamsSchema, response: { 204: noContentSchema } },
    },
    ({ params }) => revokeKey(snapshotOf(backend), params.id),
  );

  api.post(
    '/clinics/:id/check-ins',
    {
      schema: {
        summary: 'Check in an owner who is at the desk',
        params: idParamsSchema,
        body: checkInRequestSchema,
        response: { 201: checkInSchema },
      },
    },
    ({ reach, params, body }) => checkIn(backend, reach, params.id, body.phone),
  );

  api.get(
    '/changes',
    {
      schema: {
        summary: 'Read changes, oldest first',
        querystring: changesQuerySchema,
        response: { 200: changesPageSchema },
      },
    },
    ({ reach, query }) => readChanges(backend, reach, query),
  );
};
