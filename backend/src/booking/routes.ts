import { visitOutcomeSchema } from '@pet-clinic/contracts/clinic-system';
import { idParamsSchema, pageOf } from '@pet-clinic/contracts/common';
import {
  newVisitSchema,
  visitMoveSchema,
  visitQuoteRequestSchema,
  visitQuoteSchema,
  visitSchema,
  visitsQuerySchema,
} from '@pet-clinic/contracts/visits';

import { snapshotOf } from '../common/backend';
import { identify, ownerWrite } from '../common/owner-write';
import type { Routes } from '../common/subject';
import { requireGateway } from '../payments';
import { bookVisit } from './book-visit';
import { cancelOwnVisit } from './cancel-visit';
import { switchToPayAtClinic } from './confirm-hold';
import { quoteVisit } from './quote-visit';
import { listVisits, requireVisit } from './read-visits';
import { recordOutcome } from './record-outcome';
import { rescheduleVisit } from './reschedule-visit';

const oneVisit = { params: idParamsSchema, response: { 200: visitSchema } };

export const ownerRoutes: Routes = (api, backend) => {
  api.post(
    '/appointments/quote',
    {
      schema: {
        summary: 'Price a service for this owner',
        body: visitQuoteRequestSchema,
        response: { 200: visitQuoteSchema },
      },
    },
    ({ userId, body }) => quoteVisit(snapshotOf(backend), userId, body.serviceItemId),
  );

  api.post(
    '/appointments',
    { schema: { summary: 'Book a visit', body: newVisitSchema, response: { 201: visitSchema } } },
    (request) => {
      if (request.body.payMode === 'online') requireGateway(backend);
      return bookVisit(snapshotOf(backend), identify(request), request.body);
    },
  );

  api.get(
    '/appointments',
    {
      schema: {
        summary: 'List visits',
        querystring: visitsQuerySchema,
        response: { 200: pageOf(visitSchema) },
      },
    },
    ({ userId, query }) => listVisits(snapshotOf(backend), userId, query),
  );

  api.get('/appointments/:id', { schema: { summary: 'Read a visit', ...oneVisit } }, ({ userId, params }) =>
    requireVisit(snapshotOf(backend), userId, params.id),
  );

  api.post(
    '/appointments/:id/cancel',
    { schema: { summary: 'Cancel a visit or drop a hold', ...oneVisit } },
    async (request) => {
      await ownerWrite(backend, request, (unit) => cancelOwnVisit(unit, request.userId, request.params.id));
      // Read after the commit, so that the answer shows the refund.
      return requireVisit(snapshotOf(backend), request.userId, request.params.id);
    },
  );

  api.post(
    '/appointments/:id/reschedule',
    { schema: { summary: 'Move a visit', body: visitMoveSchema, ...oneVisit } },
    (request) =>
      ownerWrite(backend, request, (unit) =>
        rescheduleVisit(unit, request.userId, request.params.id, request.body),
      ),
  );

  api.post(
    '/appointments/:id/pay-at-clinic',
    { schema: { summary: 'Confirm an unpaid hold, to be paid at the clinic', ...oneVisit } },
    (request) =>
      ownerWrite(backend, request, (unit) => switchToPayAtClinic(unit, request.userId, request.params.id)),
  );
};

export const clinicRoutes: Routes = (api, backend) => {
  api.post(
    '/appointments/:id/status',
    {
      schema: {
        summary: 'Mark a visit completed, missed or cancelled',
        body: visitOutcomeSchema,
        ...oneVisit,
      },
    },
    ({ reach, params, body }) => recordOutcome(backend, reach, params.id, body),
  );
};
