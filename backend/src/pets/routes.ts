import { idParamsSchema, noContentSchema, pageOf, pageQuerySchema } from '@pet-clinic/contracts/common';
import { newPetSchema, petPatchSchema, petSchema } from '@pet-clinic/contracts/pets';

import { deletePet } from './delete-pet';
import { listPets, requirePet } from './read-pets';
import { addPet, changePet } from './save-pet';
import { snapshotOf } from '../common/backend';
import { ownerWrite } from '../common/owner-write';
import type { Routes } from '../common/subject';

export const ownerRoutes: Routes = (api, backend) => {
  api.get(
    '/pets',
    { schema: { summary: 'List pets', querystring: pageQuerySchema, response: { 200: pageOf(petSchema) } } },
    ({ userId, query }) => listPets(snapshotOf(backend), userId, query),
  );

  api.post(
    '/pets',
    { schema: { summary: 'Add a pet', body: newPetSchema, response: { 201: petSchema } } },
    (request) => ownerWrite(backend, request, (unit) => addPet(unit, request.userId, request.body)),
  );

  api.get(
    '/pets/:id',
    { schema: { summary: 'Read a pet', params: idParamsSchema, response: { 200: petSchema } } },
    ({ userId, params }) => requirePet(snapshotOf(backend), userId, params.id),
  );

  api.patch(
    '/pets/:id',
    {
      schema: {
        summary: 'Change a pet',
        params: idParamsSchema,
        body: petPatchSchema,
        response: { 200: petSchema },
      },
    },
    (request) =>
      ownerWrite(backend, request, (unit) =>
        changePet(unit, request.userId, request.params.id, request.body),
      ),
  );

  api.delete(
    '/pets/:id',
    {
      schema: {
        summary: 'Delete a pet and cancel its visits',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    (request) => ownerWrite(backend, request, (unit) => deletePet(unit, request.userId, request.params.id)),
  );
};
