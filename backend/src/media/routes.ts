import multipart from '@fastify/multipart';
import { idSchema } from '@pet-clinic/contracts/common';
import { FILE_FIELD, type StoredFile, storedFileSchema } from '@pet-clinic/contracts/media';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import { sendFile } from './read-files';
import { uploadForClinic, uploadForOwner } from './upload-file';
import type { Backend } from '../common/backend';
import type { Routes } from '../common/subject';

function uploadRoute(upload: (backend: Backend, request: FastifyRequest) => Promise<StoredFile>): Routes {
  return async (api, backend) => {
    // The file's own limit is kept as it is written.
    await api.register(multipart, { limits: { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1024 } });
    api.post(
      '/media',
      {
        schema: {
          summary: 'Upload a file',
          description: `A JPEG, PNG or PDF of at most 10 MB, as the multipart field \`${FILE_FIELD}\`.`,
          response: { 201: storedFileSchema },
        },
      },
      (request) => upload(backend, request),
    );
  };
}

export const ownerRoutes = uploadRoute(uploadForOwner);
export const clinicRoutes = uploadRoute(uploadForClinic);

export const publicRoutes: Routes = (api, backend) => {
  api.get(
    '/media/:key',
    {
      schema: {
        summary: 'Read a file',
        description: "Product pictures are public. Any other file needs its owner's token.",
        params: z.object({ key: idSchema }),
      },
    },
    (request, reply) => sendFile(backend, request, reply, request.params.key),
  );
};
