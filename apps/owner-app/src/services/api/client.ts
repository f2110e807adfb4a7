import { IDEMPOTENCY_HEADER, SERVER_TIME_HEADER } from '@pet-clinic/contracts/common';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import { apiAddress } from './address';
import { probeConnection } from './connection';
import { failureFrom, RequestFailure } from './failure';
import { keyForWrite, markAnswered, markItemChanged } from './idempotency';
import { followServerTime } from '@/context/server-clock';
import { currentCredentials, endSession } from '@/context/session';
import { translator } from '@/i18n';

const TIMEOUT_MS = 12_000;

export const transport = axios.create({ baseURL: apiAddress(), timeout: TIMEOUT_MS });

function bearerHeaders(): Record<string, string> {
  const credentials = currentCredentials();
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

function noteAnswer({ headers }: AxiosResponse): void {
  onlineManager.setOnline(true);
  const serverTime: unknown = headers[SERVER_TIME_HEADER];
  if (typeof serverTime === 'string') followServerTime(serverTime);
}

async function send<Reply>(method: string, path: string, options: AxiosRequestConfig = {}): Promise<Reply> {
  const sender = currentCredentials();
  const key = method === 'POST' ? keyForWrite(path, options.data) : undefined;
  const headers = { ...bearerHeaders(), [IDEMPOTENCY_HEADER]: key, ...options.headers };
  try {
    const response = await transport.request<Reply>({ ...options, method, url: path, headers });
    noteAnswer(response);
    if (key) markAnswered(key);
    if (method !== 'GET') markItemChanged(path);
    // An answer that outlives its session must not reach the next account's cache.
    if (sender && sender !== currentCredentials())
      throw new RequestFailure('signed_out', translator.t('common.failure.unknown'), 401);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    if (error.response) noteAnswer(error.response);
    else void probeConnection();
    const failure = failureFrom(error);
    if (key && !failure.isUnanswered) markAnswered(key);
    if (failure.status === 401 && sender === currentCredentials()) void endSession();
    throw failure;
  }
}

/** Calls the API with the owner's token. Each method resolves to the reply's body, or throws a RequestFailure. */
export const api = {
  get: <Reply>(path: string, params?: object, options?: AxiosRequestConfig): Promise<Reply> =>
    send('GET', path, { ...options, params }),
  post: <Reply>(path: string, data: unknown = {}, options?: AxiosRequestConfig): Promise<Reply> =>
    send('POST', path, { ...options, data }),
  patch: <Reply>(path: string, data: unknown): Promise<Reply> => send('PATCH', path, { data }),
  delete: <Reply = void>(path: string): Promise<Reply> => send('DELETE', path),
};
