import { serverConfigSchema } from '@pet-clinic/contracts/config';
import { sql } from 'kysely';
import * as z from 'zod';

import { listCities } from '../clinics';
import { snapshotOf } from '../common/backend';
import type { Subject } from '../common/subject';
import { findSampleAccount } from '../demo';

export const service: Subject = {
  name: 'Service',
  publicRoutes(api, backend) {
    api.get(
      '/health',
      {
        schema: {
          summary: 'Check that the database answers',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      async () => {
        await sql`select 1`.execute(backend.db);
        return { status: 'ok' as const };
      },
    );

    api.get(
      '/config',
      { schema: { summary: 'Read what this server offers', response: { 200: serverConfigSchema } } },
      async () => ({
        mode: backend.mode,
        cities: await listCities(snapshotOf(backend)),
        onlinePayment: backend.providers.paymentGateway !== undefined,
        membershipPurchase: backend.providers.receiptVerifier !== undefined,
        sampleAccountPhone: await findSampleAccount(backend),
      }),
    );
  },
};
