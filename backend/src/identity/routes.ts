import { noContentSchema } from '@pet-clinic/contracts/common';
import {
  codeCheckSchema,
  codeRequestSchema,
  codeSentSchema,
  ownerPatchSchema,
  ownerSchema,
  signedInSchema,
} from '@pet-clinic/contracts/identity';

import { deleteAccount } from './delete-account';
import { readOwner, updateOwner } from './profile';
import { sendCode } from './send-code';
import { closeSession } from './sessions';
import { verifyCode } from './verify-code';
import { snapshotOf } from '../common/backend';
import { ownerWrite } from '../common/owner-write';
import type { Routes } from '../common/subject';

export const publicRoutes: Routes = (api, backend) => {
  api.post(
    '/auth/otp',
    {
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: { 200: codeSentSchema } },
    },
    ({ body }) => sendCode(backend, body.phone),
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a code for a token',
        body: codeCheckSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => verifyCode(backend, body.phone, body.code),
  );
};

export const ownerRoutes: Routes = (api, backend) => {
  api.get('/me', { schema: { summary: 'Read the account', response: { 200: ownerSchema } } }, ({ userId }) =>
    readOwner(snapshotOf(backend), userId),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change the account', body: ownerPatchSchema, response: { 200: ownerSchema } } },
    (request) => ownerWrite(backend, request, (unit) => updateOwner(unit, request.userId, request.body)),
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account', response: { 204: noContentSchema } } },
    (request) => ownerWrite(backend, request, (unit) => deleteAccount(unit, request.userId)),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke this token', response: { 204: noContentSchema } } },
    (request) => closeSession(backend, request),
  );
};
