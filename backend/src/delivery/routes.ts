import {
  idParamsSchema,
  noContentSchema,
  pageOf,
  pageQuerySchema,
  wholeListOf,
} from '@pet-clinic/contracts/common';
import {
  addressPatchSchema,
  addressSchema,
  cityParamsSchema,
  cityPincodesSchema,
  deliveryOfferSchema,
  deliveryQuerySchema,
  newAddressSchema,
  pincodePushSchema,
} from '@pet-clinic/contracts/delivery';
import * as z from 'zod';

import { networkKeyOnly } from '../clinic-system';
import { addAddress, changeAddress, listAddresses, removeAddress } from './addresses';
import { listServedCities, offerDelivery, putPincodes } from './pincodes';
import { snapshotOf } from '../common/backend';
import { ownerWrite } from '../common/owner-write';
import type { Routes } from '../common/subject';
import { transact } from '../common/unit-of-work';

export const publicRoutes: Routes = (api, backend) => {
  api.get(
    '/delivery',
    {
      schema: {
        summary: 'Ask whether a pincode is served, and by when',
        querystring: deliveryQuerySchema,
        response: { 200: deliveryOfferSchema },
      },
    },
    ({ query }) => offerDelivery(snapshotOf(backend), query.pincode),
  );

  api.get(
    '/delivery/cities',
    {
      schema: {
        summary: 'List the cities that have a served pincode',
        response: { 200: wholeListOf(z.string()) },
      },
    },
    async () => ({ items: await listServedCities(snapshotOf(backend)) }),
  );
};

export const ownerRoutes: Routes = (api, backend) => {
  api.get(
    '/addresses',
    {
      schema: {
        summary: 'List addresses',
        querystring: pageQuerySchema,
        response: { 200: pageOf(addressSchema) },
      },
    },
    ({ userId, query }) => listAddresses(snapshotOf(backend), userId, query),
  );

  api.post(
    '/addresses',
    { schema: { summary: 'Add an address', body: newAddressSchema, response: { 201: addressSchema } } },
    (request) => ownerWrite(backend, request, (unit) => addAddress(unit, request.userId, request.body)),
  );

  api.patch(
    '/addresses/:id',
    {
      schema: {
        summary: 'Change an address',
        params: idParamsSchema,
        body: addressPatchSchema,
        response: { 200: addressSchema },
      },
    },
    (request) =>
      ownerWrite(backend, request, (unit) =>
        changeAddress(unit, request.userId, request.params.id, request.body),
      ),
  );

  api.delete(
    '/addresses/:id',
    { schema: { summary: 'Delete an address', params: idParamsSchema, response: { 204: noContentSchema } } },
    (request) =>
      ownerWrite(backend, request, (unit) => removeAddress(unit, request.userId, request.params.id)),
  );
};

export const clinicRoutes: Routes = (api, backend) => {
  api.put(
    '/pincodes/:city',
    {
      onRequest: networkKeyOnly,
      schema: {
        summary: "Replace a city's served pincodes",
        params: cityParamsSchema,
        body: pincodePushSchema,
        response: { 200: cityPincodesSchema },
      },
    },
    ({ params, body }) => transact(backend, (unit) => putPincodes(unit, { ...params, ...body })),
  );
};
