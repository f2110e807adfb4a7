import * as z from 'zod';

export const serverConfigSchema = z.object({
  mode: z.enum(['demo', 'live']),
  cities: z.array(z.string()),
  onlinePayment: z.boolean(),
  membershipPurchase: z.boolean(),
  sampleAccountPhone: z.string().nullable().describe("The demo's account with sample records"),
});
export type ServerConfig = z.output<typeof serverConfigSchema>;
