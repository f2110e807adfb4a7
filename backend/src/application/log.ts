import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { destination, type Logger, pino } from 'pino';

const QUERY_STRING = /\?[\w%[\]-]+=\S*/g;
const CREDENTIAL = /\b(bearer|basic) \S+/gi;
const CODE_OR_PHONE = /\d(?:[ -]?\d){5,}/g;

/** Database and provider errors can quote a row or a phone number, so only these parts are kept. */
export function describeError(error: Error & { code?: string }): Record<string, unknown> {
  return {
    code: error.code,
    stack: (error.stack ?? String(error))
      .replace(QUERY_STRING, '[query]')
      .replace(CREDENTIAL, '[credential]')
      .replace(CODE_OR_PHONE, '[digits]'),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** Names the route's pattern, because its address holds whatever the caller typed. */
export function describeRequest({ id, method, routeOptions }: FastifyRequest): Record<string, unknown> {
  return { requestId: id, method, route: routeOptions.url };
}

/** One line for each request, in place of Fastify's two. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override serverListening(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    if (!err && request.log.level !== 'info') return;
    const line = describeRequest(request);
    line.status = reply.statusCode;
    line.ms = Math.round(reply.elapsedTime);
    if (err) request.log.error({ ...line, err }, 'A reply failed');
    else request.log.info(line);
  }

  override headersAlreadySent(err: Error, request: FastifyRequest): void {
    request.log.warn({ ...describeRequest(request), err }, 'A reply was sent twice');
  }
}

/** Lines are written in batches, at least once a second, and dropped rather than piled up behind a stuck reader. */
export function createLog(level: string): Logger {
  return pino(
    { level, serializers: { err: describeError, req: describeRequest } },
    destination({ sync: false, minLength: 4096, maxLength: 2 ** 24, periodicFlush: 1000 }),
  );
}
