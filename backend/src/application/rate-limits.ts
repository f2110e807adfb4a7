import rateLimit from '@fastify/rate-limit';
import { API_PREFIX } from '@pet-clinic/contracts/common';
import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';

import type { Settings } from './settings';
import type { Mode } from '../common/backend';
import { tooMany } from '../common/refusal';
import type { Api } from '../common/subject';

/** The hook that follows each kind of guard, once the caller is known. */
export type RateLimits = Record<'ownerToken' | 'clinicKey', onRequestHookHandler>;
type Counter = ReturnType<Api['createRateLimit']>;

const CALLERS_REMEMBERED = 50_000;
const LOOPBACK_ADDRESS = /^((::ffff:)?127\.|::1$)/;

const refuseBeyond = (count: Counter, message: string) => async (request: FastifyRequest) => {
  const tally = await count(request);
  if (!tally.isAllowed && tally.isExceeded) throw tooMany('rate_limited', message, tally.ttl);
};

/** Counts live in this process, so that a request costs the database nothing. */
export async function limitRates(app: Api, mode: Mode, max: Settings['rateLimits']): Promise<RateLimits> {
  await app.register(rateLimit, { global: false });
  const perMinute = { timeWindow: MINUTE_MS, cache: CALLERS_REMEMBERED };
  const byAddress = app.createRateLimit({ ...perMinute, max: max.address });
  const byAccount = app.createRateLimit({
    ...perMinute,
    max: max.account,
    keyGenerator: (request) => request.userId,
  });
  const codesByAddress = app.createRateLimit({ ...perMinute, max: max.codes, timeWindow: 15 * MINUTE_MS });

  const asHook =
    (apply: (request: FastifyRequest) => Promise<unknown>): onRequestHookHandler =>
    (request, _reply, done) => {
      if (mode === 'demo' && LOOPBACK_ADDRESS.test(request.ip)) done();
      else apply(request).then(() => done(), done);
    };

  app.addHook(
    'onRequest',
    asHook(refuseBeyond(byAddress, 'Too many requests from your network. Wait a moment.')),
  );
  const limitCodes = asHook(refuseBeyond(codesByAddress, 'Too many codes were asked for from your network.'));
  app.addHook('onRoute', (route) => {
    if (route.url === `${API_PREFIX}/auth/otp`) route.onRequest = [route.onRequest ?? [], limitCodes].flat();
  });
  return {
    ownerToken: asHook(refuseBeyond(byAccount, 'Too many requests from this account. Wait a moment.')),
    // A clinic system may push as fast as it can, so a call with a good key is not counted.
    clinicKey: asHook((request) => byAddress(request, { refund: true })),
  };
}
