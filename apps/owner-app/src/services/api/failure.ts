import { type Problem, problemSchema } from '@pet-clinic/contracts/common';
import type { AxiosError, AxiosResponse } from 'axios';

import { translator } from '@/i18n';

/** Every failed API call. `message` is fit to show; `code` is the server's, `timeout`, `unreachable` or `unknown`. */
export class RequestFailure extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    /** The server's whole answer, with `fields`, `retryAfterSeconds` and any extras of that code. */
    readonly problem?: Problem,
  ) {
    super(message);
  }

  /** The server may or may not have acted, so the same request can be sent again. */
  get isUnanswered(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

/** A download asks for bytes, so its refusal arrives as bytes too. */
function bodyOf({ data, headers }: AxiosResponse<unknown>): unknown {
  const isJson = String(headers['content-type']).startsWith('application/json');
  return isJson && data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export function failureFrom({ response, code }: AxiosError): RequestFailure {
  if (!response) {
    const cause = code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
    return new RequestFailure(cause, translator.t(`common.failure.${cause}`));
  }
  const problem = problemSchema.safeParse(bodyOf(response)).data;
  return problem
    ? new RequestFailure(problem.code, problem.message, response.status, problem)
    : new RequestFailure('unknown', translator.t('common.failure.unknown'), response.status);
}

export function failedWith(error: unknown, ...codes: string[]): boolean {
  return error instanceof RequestFailure && codes.includes(error.code);
}

/** What to tell the owner about any thrown value. */
export function failureText(error: unknown): string {
  if (!(error instanceof RequestFailure)) return translator.t('common.failure.unknown');
  return Object.values(error.problem?.fields ?? {})[0] ?? error.message;
}
