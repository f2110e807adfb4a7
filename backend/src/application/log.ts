import { type Logger, pino } from 'pino';

/** Database and provider errors can quote a row or a phone number, so only these parts are kept. */
function describeError(error: Error & { code?: string }): Record<string, unknown> {
  return {
    code: error.code,
    stack: (error.stack ?? String(error)).replace(/\d{6,}/g, '[digits]'),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

export const createLog = (): Logger => pino({ level: 'warn', serializers: { err: describeError } });
