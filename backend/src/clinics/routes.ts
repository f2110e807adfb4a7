import { conflictsSchema } from '@pet-clinic/contracts/clinic-system';
import {
  clinicPushSchema,
  clinicSchema,
  serviceItemSchema,
  servicePushSchema,
} from '@pet-clinic/contracts/clinics';
import { idParamsSchema, wholeListOf } from '@pet-clinic/contracts/common';

import { networkKeyOnly, requireReachOver } from '../clinic-system';
import { putClinic } from './put-clinic';
import { putService } from './put-service';
import { listClinics, listServices } from './read-network';
import { snapshotOf } from '../common/backend';
import type { Routes } from '../common/subject';
import { transact } from '../common/unit-of-work';

export const publicRoutes: Routes = (api, backend) => {
  api.get(
    '/clinics',
    { schema: { summary: 'List clinics', response: { 200: wholeListOf(clinicSchema) } } },
    async () => ({
      items: await listClinics(snapshotOf(backend)),
    }),
  );

  api.get(
    '/services',
    { schema: { summary: 'List services', response: { 200: wholeListOf(serviceItemSchema) } } },
    async () => ({ items: await listServices(snapshotOf(backend)) }),
  );
};

export const clinicRoutes: Routes = (api, backend) => {
  api.put(
    '/clinics/:id',
    {
      schema: {
        summary: 'Create, replace or retire a clinic',
        params: idParamsSchema,
        body: clinicPushSchema,
        response: { 200: clinicSchema.extend(conflictsSchema.shape) },
      },
    },
    ({ reach, params, body }) => {
      requireReachOver(reach, params.id);
      return transact(backend, (unit) => putClinic(unit, params.id, body));
    },
  );

  api.put(
    '/services/:id',
    {
      onRequest: networkKeyOnly,
      schema: {
        summary: 'Create, replace or retire a service',
        params: idParamsSchema,
        body: servicePushSchema,
        response: { 200: serviceItemSchema },
      },
    },
    ({ params, body }) => putService(snapshotOf(backend), params.id, body),
  );
};
