import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { describeRequest } from './log';
import { invalid, notFound, Refusal } from '../common/refusal';

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  // An id that cannot exist is not found, except in a PUT, where the caller is choosing it.
  if (error.validationContext === 'params' && request.method !== 'PUT') return notFound('item');
  if (error.validation) {
    return invalid(
      error.validation.map(({ instancePath, message }): [string, string] => [
        instancePath.slice(1).replaceAll('/', '.') || 'body',
        message ?? 'Check this value.',
      ]),
    );
  }
  if (error.statusCode === 413) {
    return new Refusal(
      413,
      'body_too_large',
      `A request can be at most ${request.routeOptions.bodyLimit / 2 ** 20} MB.`,
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(
      error.statusCode,
      'malformed',
      'The request could not be read. Check its address and its JSON.',
    );
  }
  return new Refusal(500, 'internal', 'Something went wrong on our side. Try again.');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = asRefusal(error, request);
  if (status >= 500) request.log.error({ ...describeRequest(request), err: error }, 'A request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.code(status).send({ ...details, code, message, requestId: request.id });
}
