import {
  productPushSchema,
  productSchema,
  pushedIdSchema,
  stockPushSchema,
  stockReplySchema,
} from '@pet-clinic/contracts/catalogue';
import { idParamsSchema } from '@pet-clinic/contracts/common';

import { networkKeyOnly } from '../clinic-system';
import { pushStock } from './push-stock';
import { putProducts } from './put-products';
import { readProduct } from './read-products';
import { snapshotOf } from '../common/backend';
import type { Routes } from '../common/subject';
import { transact } from '../common/unit-of-work';

export const publicRoutes: Routes = (api, backend) => {
  api.get(
    '/products/:id',
    { schema: { summary: 'Read a product', params: idParamsSchema, response: { 200: productSchema } } },
    ({ params }) => readProduct(snapshotOf(backend), params.id),
  );
};

export const clinicRoutes: Routes = (api, backend) => {
  api.addHook('onRequest', networkKeyOnly);

  api.put(
    '/products/:id',
    {
      schema: {
        summary: 'Create, replace or retire a product',
        params: idParamsSchema,
        body: productPushSchema,
        response: { 200: pushedIdSchema },
      },
    },
    async ({ params, body }) => {
      await transact(backend, (unit) => putProducts(unit, [{ ...body, id: params.id }]));
      return params;
    },
  );

  api.put(
    '/stock',
    {
      schema: {
        summary: 'Set the units on the shelf',
        body: stockPushSchema,
        response: { 200: stockReplySchema },
      },
    },
    ({ body }) => transact(backend, (unit) => pushStock(unit, body)),
  );
};
