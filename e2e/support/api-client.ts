import { API_PREFIX } from '@pet-clinic/contracts/common';

/** Calls the API as an outside client would. Each method resolves to the body, and throws on a refusal. */
export class ApiCaller {
  constructor(
    private readonly origin: string,
    private readonly token?: string,
  ) {}

  /** The same server, called with an owner's token or a clinic system's key. */
  as(token: string) {
    return new ApiCaller(this.origin, token);
  }

  /** The bare response, whatever its status. */
  send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.origin}${API_PREFIX}${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  get = <Reply = any>(path: string) => this.call<Reply>('GET', path);
  post = <Reply = any>(path: string, body: unknown = {}) => this.call<Reply>('POST', path, body);
  put = <Reply = any>(path: string, body: unknown) => this.call<Reply>('PUT', path, body);
  patch = <Reply = any>(path: string, body: unknown) => this.call<Reply>('PATCH', path, body);
  delete = <Reply = any>(path: string) => this.call<Reply>('DELETE', path);

  private async call<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Reply);
  }
}
