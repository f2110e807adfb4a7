import { idParamsSchema, pageOf, pageQuerySchema } from '@pet-clinic/contracts/common';
import {
  newOrderSchema,
  orderProgressSchema,
  orderQuoteRequestSchema,
  orderQuoteSchema,
  orderSchema,
} from '@pet-clinic/contracts/orders';

import { networkKeyOnly } from '../clinic-system';
import { snapshotOf } from '../common/backend';
import { ownerWrite } from '../common/owner-write';
import type { Routes } from '../common/subject';
import { requireGateway } from '../payments';
import { cancelOwnOrder } from './cancel-order';
import { placeOrder } from './place-order';
import { quoteOrder } from './quote-order';
import { listOrders, requireOrder } from './read-orders';
import { recordProgress } from './record-progress';

const oneOrder = { params: idParamsSchema, response: { 200: orderSchema } };
const REFUSALS =
  '422 out_of_stock lists `lines: [{sku, available}]`. 422 pincode_not_served is about the address.';

export const ownerRoutes: Routes = (api, backend) => {
  api.post(
    '/orders/quote',
    {
      schema: {
        summary: 'Price a cart for this owner',
        description: REFUSALS,
        body: orderQuoteRequestSchema,
        response: { 200: orderQuoteSchema },
      },
    },
    ({ userId, body }) => quoteOrder(snapshotOf(backend), userId, body),
  );

  api.post(
    '/orders',
    {
      schema: {
        summary: 'Make an order, which holds its stock until paid for',
        description: REFUSALS,
        body: newOrderSchema,
        response: { 201: orderSchema },
      },
    },
    (request) => {
      requireGateway(backend);
      return ownerWrite(backend, request, (unit) => placeOrder(unit, request.userId, request.body));
    },
  );

  api.get(
    '/orders',
    {
      schema: {
        summary: 'List orders, latest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(orderSchema) },
      },
    },
    ({ userId, query }) => listOrders(snapshotOf(backend), userId, query),
  );

  api.get('/orders/:id', { schema: { summary: 'Read an order', ...oneOrder } }, ({ userId, params }) =>
    requireOrder(snapshotOf(backend), userId, params.id),
  );

  api.post(
    '/orders/:id/cancel',
    { schema: { summary: 'Cancel a placed order or drop an unpaid one', ...oneOrder } },
    async (request) => {
      await ownerWrite(backend, request, (unit) => cancelOwnOrder(unit, request.userId, request.params.id));
      // Read after the commit, so that the answer shows the refund.
      return requireOrder(snapshotOf(backend), request.userId, request.params.id);
    },
  );
};

export const clinicRoutes: Routes = (api, backend) => {
  api.post(
    '/orders/:id/status',
    {
      onRequest: networkKeyOnly,
      schema: { summary: 'Move an order forward, or cancel it', body: orderProgressSchema, ...oneOrder },
    },
    ({ params, body }) => recordProgress(backend, params.id, body),
  );
};
