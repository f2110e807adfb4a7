import { idParamsSchema, pageOf, pageQuerySchema, wholeListOf } from '@pet-clinic/contracts/common';
import {
  membershipSchema,
  planPurchaseSchema,
  planPushSchema,
  planSchema,
} from '@pet-clinic/contracts/membership';

import { networkKeyOnly } from '../clinic-system';
import { listPlans, putPlan, requirePlan } from './plans';
import { membershipsOf } from './read-memberships';
import { redeemReceipt, verifyReceipt } from './redeem-receipt';
import { snapshotOf } from '../common/backend';
import { ownerWrite } from '../common/owner-write';
import { pageById } from '../common/paging';
import type { Routes } from '../common/subject';

export const publicRoutes: Routes = (api, backend) => {
  api.get(
    '/plans',
    { schema: { summary: 'List plans, cheapest first', response: { 200: wholeListOf(planSchema) } } },
    async () => ({ items: await listPlans(snapshotOf(backend)) }),
  );
};

export const ownerRoutes: Routes = (api, backend) => {
  api.get(
    '/memberships',
    {
      schema: {
        summary: 'List membership terms, latest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(membershipSchema) },
      },
    },
    ({ userId, query }) => pageById(membershipsOf(snapshotOf(backend), userId), query, 'newest first'),
  );

  api.post(
    '/memberships',
    {
      schema: {
        summary: "Join or renew with an app store's receipt",
        description: 'After 503 receipt_pending, send the same receipt again.',
        body: planPurchaseSchema,
        response: { 201: membershipSchema },
      },
    },
    async (request) => {
      const { userId, body } = request;
      const plan = await requirePlan(snapshotOf(backend), body.planId);
      const transactionId = await verifyReceipt(backend, userId, body);
      return ownerWrite(backend, request, (unit) => redeemReceipt(unit, userId, plan, transactionId));
    },
  );
};

export const clinicRoutes: Routes = (api, backend) => {
  api.put(
    '/plans/:id',
    {
      onRequest: networkKeyOnly,
      schema: {
        summary: 'Create, replace or retire a plan',
        params: idParamsSchema,
        body: planPushSchema,
        response: { 200: planSchema },
      },
    },
    ({ params, body }) => putPlan(snapshotOf(backend), params.id, body),
  );
};
