import {
  brandListingSchema,
  brandQuerySchema,
  collectionSchema,
  productQuerySchema,
  productSchema,
} from '@pet-clinic/contracts/catalogue';
import {
  collectionPushSchema,
  productPushSchema,
  pushedIdSchema,
  stockPushSchema,
  stockReplySchema,
} from '@pet-clinic/contracts/catalogue-push';
import { idParamsSchema, pageOf, wholeListOf } from '@pet-clinic/contracts/common';

import { networkKeyOnly } from '../clinic-system';
import { listCollections, putCollection } from './collections';
import { listBrands } from './list-brands';
import { listProducts } from './list-products';
import { pushStock } from './push-stock';
import { putProducts } from './put-products';
import { readProduct } from './read-products';
import { snapshotOf } from '../common/backend';
import type { Routes } from '../common/subject';
import { transact } from '../common/unit-of-work';
import { holdFiles } from '../media';

export const publicRoutes: Routes = (api, backend) => {
  api.get(
    '/products',
    {
      schema: {
        summary: 'Search and list products',
        querystring: productQuerySchema,
        response: { 200: pageOf(productSchema) },
      },
    },
    ({ query }) => listProducts(snapshotOf(backend), query),
  );

  api.get(
    '/brands',
    {
      schema: {
        summary: 'List the brands on sale',
        querystring: brandQuerySchema,
        response: { 200: wholeListOf(brandListingSchema) },
      },
    },
    async ({ query }) => ({ items: await listBrands(snapshotOf(backend), query) }),
  );

  api.get(
    '/collections',
    { schema: { summary: 'List recommended collections', response: { 200: wholeListOf(collectionSchema) } } },
    async () => ({ items: await listCollections(snapshotOf(backend)) }),
  );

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
    ({ reach, params: { id }, body }) =>
      transact(backend, async (unit) => {
        await putProducts(unit, [{ ...body, id }]);
        await holdFiles(unit, { type: 'product', id }, body.images, reach);
        return { id };
      }),
  );

  api.put(
    '/collections/:id',
    {
      schema: {
        summary: 'Create, replace or retire a collection',
        params: idParamsSchema,
        body: collectionPushSchema,
        response: { 200: pushedIdSchema },
      },
    },
    async ({ params, body }) => {
      await putCollection(snapshotOf(backend), params.id, body);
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
