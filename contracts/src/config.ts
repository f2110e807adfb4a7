import * as z from 'zod';

export const serverConfigSchema = z.object({
  mode: z.enum(['demo', 'live']),
  cities: z.array(z.string()),
  onlinePayment: z.boolean(),
  membershipPurchase: z.boolean(),
  sampleAccountPhone: z.string().optional().describe('Demo mode only'),
});
export type ServerConfig = z.output<typeof serverConfigSchema>;
