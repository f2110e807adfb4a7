import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { transport } from '@/services/api/client';

export interface SeenRequest {
  route: string;
  params: any;
  body: any;
  headers: Record<string, any>;
}

/** Thrown by a reply to refuse the request. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly message: string,
    readonly extras: object = {},
  ) {}
}

/** Answers the app's requests from `{'GET /pets': body or (request) => body}`, and returns those it saw. */
export function fakeApi(replies: Record<string, unknown>): SeenRequest[] {
  const seen: SeenRequest[] = [];
  transport.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params, body, headers: config.headers.toJSON() };
    seen.push(request);
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      if (!(route in replies)) throw new Refusal(404, 'not_found', `No reply for ${route}`);
      const reply = replies[route];
      return { ...response, data: typeof reply === 'function' ? await reply(request) : reply };
    } catch (thrown) {
      if (!(thrown instanceof Refusal)) throw thrown;
      const data = { code: thrown.code, message: thrown.message, requestId: 'test', ...thrown.extras };
      throw new AxiosError(thrown.message, undefined, config, null, {
        ...response,
        status: thrown.status,
        data,
      });
    }
  };
  return seen;
}
