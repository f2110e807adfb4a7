import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { useTestServer } from '../../testing/test-server';

const server = useTestServer();

/** Sends the headers alone, so an answer shows that the server did not wait for the body. */
async function announceOver(megabytes: number, path: string, token: string) {
  const call = request(`${server.world.url}/api/v1${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': megabytes * 2 ** 20 + 1,
    },
  });
  call.flushHeaders();
  const [response] = await once(call, 'response');
  const body = await json(response);
  call.destroy();
  return { status: response.statusCode, body };
}

it('refuses a body over 1 MB from an owner, or 8 MB from a clinic, at once and by name', async () => {
  for (const [megabytes, path, { token }] of [
    [1, '/pets', await server.world.owner()],
    [8, '/clinic-system/keys', await server.world.key()],
  ] as const) {
    expect(await announceOver(megabytes, path, token)).toMatchObject({
      status: 413,
      body: { code: 'body_too_large', message: expect.stringContaining(`${megabytes} MB`) },
    });
  }
});
