import { pageOf, pageQuerySchema } from '@pet-clinic/contracts/common';
import { paymentSchema, paymentTargetSchema } from '@pet-clinic/contracts/payments';

import { beginPayment } from './begin-payment';
import { finishPayment } from './finish-payment';
import { listPayments } from './read-payments';
import { snapshotOf } from '../common/backend';
import { ownerWrite } from '../common/owner-write';
import type { Routes } from '../common/subject';

export const ownerRoutes: Routes = (api, backend) => {
  api.post(
    '/payments',
    {
      schema: {
        summary: 'Pay for a visit, order or invoice',
        description: 'After 503 payment_pending, repeat the request with the same Idempotency-Key.',
        body: paymentTargetSchema,
        response: { 200: paymentSchema },
      },
    },
    async (request) => {
      const { purpose, refId, expectedTotalPaise } = request.body;
      const item = { purpose, refId, userId: request.userId };
      return finishPayment(
        backend,
        await ownerWrite(backend, request, (unit) => beginPayment(backend, unit, item, expectedTotalPaise)),
      );
    },
  );

  api.get(
    '/payments',
    {
      schema: {
        summary: 'List payments, latest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(paymentSchema) },
      },
    },
    ({ userId, query }) => listPayments(snapshotOf(backend), userId, query),
  );
};
