import { expect, test } from 'vitest';

import { useTestServer } from '../../testing/test-server';
import { ok } from '../../testing/world';

const server = useTestServer();

test('a stock push sets the units on the shelf', async () => {
  const { sku } = await server.world.product();
  ok(await server.world.push('/stock', { items: [{ sku, stock: 3 }] }));
  expect(await server.db.selectFrom('variants').select('onShelf').execute()).toEqual([{ onShelf: 3 }]);
});
