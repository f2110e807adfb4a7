import { externalIdParamsSchema } from '@pet-clinic/contracts/clinic-system';
import { idParamsSchema, noContentSchema, pageOf } from '@pet-clinic/contracts/common';
import {
  newRecordSchema,
  recordPatchSchema,
  recordPushSchema,
  recordSchema,
  recordsQuerySchema,
} from '@pet-clinic/contracts/records';

import { putClinicRecord, retractClinicRecord } from './clinic-records';
import { addRecord, changeRecord, deleteRecord } from './own-records';
import { listRecords, requireRecord } from './read-records';
import { snapshotOf } from '../common/backend';
import { ownerWrite } from '../common/owner-write';
import type { Routes } from '../common/subject';
import { transact } from '../common/unit-of-work';

export const ownerRoutes: Routes = (api, backend) => {
  api.get(
    '/pets/:id/records',
    {
      schema: {
        summary: "List a pet's records, newest first",
        params: idParamsSchema,
        querystring: recordsQuerySchema,
        response: { 200: pageOf(recordSchema) },
      },
    },
    ({ userId, params, query }) => listRecords(snapshotOf(backend), userId, params.id, query),
  );

  api.post(
    '/pets/:id/records',
    {
      schema: {
        summary: 'Add a record',
        params: idParamsSchema,
        body: newRecordSchema,
        response: { 201: recordSchema },
      },
    },
    (request) =>
      ownerWrite(backend, request, (unit) =>
        addRecord(unit, request.userId, request.params.id, request.body),
      ),
  );

  api.get(
    '/records/:id',
    { schema: { summary: 'Read a record', params: idParamsSchema, response: { 200: recordSchema } } },
    ({ userId, params }) => requireRecord(snapshotOf(backend), userId, params.id),
  );

  api.patch(
    '/records/:id',
    {
      schema: {
        summary: "Change one of the owner's own records",
        params: idParamsSchema,
        body: recordPatchSchema,
        response: { 200: recordSchema },
      },
    },
    (request) =>
      ownerWrite(backend, request, (unit) =>
        changeRecord(unit, request.userId, request.params.id, request.body),
      ),
  );

  api.delete(
    '/records/:id',
    {
      schema: {
        summary: "Delete one of the owner's own records",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    (request) =>
      ownerWrite(backend, request, (unit) => deleteRecord(unit, request.userId, request.params.id)),
  );
};

export const clinicRoutes: Routes = (api, backend) => {
  api.put(
    '/clinics/:id/records/:externalId',
    {
      schema: {
        summary: 'Issue or correct a record',
        params: externalIdParamsSchema,
        body: recordPushSchema,
        response: { 200: recordSchema },
      },
    },
    ({ reach, params, body }) => transact(backend, (unit) => putClinicRecord(unit, reach, params, body)),
  );

  api.delete(
    '/clinics/:id/records/:externalId',
    {
      schema: {
        summary: 'Retract a record',
        params: externalIdParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    ({ reach, params }) => transact(backend, (unit) => retractClinicRecord(unit, reach, params)),
  );
};
