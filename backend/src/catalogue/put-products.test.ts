import { expect, test } from 'vitest';

import { PNG } from '../../testing/files';
import { useTestServer } from '../../testing/test-server';
import { ok } from '../../testing/world';

const server = useTestServer();

const pack = (sku: string, pricePaise: number, stock?: number) => ({
  sku,
  label: sku,
  pricePaise,
  mrpPaise: 90_000,
  stock,
});
const read = async (id: string) => ok(await server.world.api.get(`/products/${id}`));
const stocks = async (id: string) => (await read(id)).variants.map(({ sku, stock }: any) => [sku, stock]);
const everything = () =>
  Promise.all(
    (['products', 'variants', 'collections'] as const).map((table) =>
      server.db.selectFrom(table).selectAll().execute(),
    ),
  );

test('a product is tidied, shown with public pictures, replaced, and retired', async () => {
  const { world } = server;
  const picture = await world.upload(await world.key(), PNG);
  expect((await world.download(picture)).status).toBe(401);
  const product = await world.product({
    name: '  Ear   Drops ',
    category: 'Medicines',
    lifeStage: 'Adult',
    images: [picture],
    variants: [pack('large', 50_000, 4), pack('small', 20_000, 9)],
  });
  const push = async (changes: object) =>
    ok(await world.push(`/products/${product.id}`, { ...product, ...changes }));
  expect(await read(product.id)).toMatchObject({
    name: 'Ear Drops',
    category: 'medicine',
    lifeStage: 'adult',
    images: [picture],
  });
  expect(await stocks(product.id)).toEqual([
    ['small', 9],
    ['large', 4],
  ]);
  expect((await world.download(picture)).status).toBe(200);

  await push({ name: 'Eye Wash', variants: [pack('large', 50_000), pack('huge', 80_000)] });
  expect(await stocks(product.id)).toEqual([
    ['large', 4],
    ['huge', 0],
  ]);
  const found = async (query: string) => ok(await world.api.get(`/products?${query}`)).items.length;
  expect([await found('q=wash'), await found('q=drops'), await found('maxPaise=20000')]).toEqual([1, 0, 0]);

  await push({ variants: [pack('small', 20_000)] });
  expect(await stocks(product.id)).toEqual([['small', 9]]);

  await push({ retired: true });
  expect((await world.api.get(`/products/${product.id}`)).status).toBe(404);
  expect([await found(''), ok(await world.api.get('/brands')).items]).toEqual([0, []]);
});

test('a stock push changes only the SKUs that it names', async () => {
  const [one, other] = [await server.world.product(), await server.world.product()];
  ok(await server.world.push('/stock', { items: [{ sku: one.sku, stock: 3 }] }));
  expect([await stocks(one.id), await stocks(other.id)]).toEqual([[[one.sku, 3]], [[other.sku, 10]]]);
});

test('a refused push names its cause and writes nothing', async () => {
  const { world } = server;
  const product = await world.product();
  const fresh = { ...product, variants: [pack('fresh', 100)] };
  const count = { sku: product.sku, stock: 1 };
  const before = await everything();
  for (const [path, body, cause] of [
    ['/products/new', product, `belongs to product ${product.id}`],
    ['/products/new', { ...product, variants: [pack('twice', 1), pack('twice', 2)] }, 'given twice'],
    ['/products/new', { ...product, variants: [pack('dear', 90_001)] }, 'above the MRP'],
    ['/products/new', { ...product, variants: [] }, 'at least one variant'],
    ['/products/new', { ...fresh, category: ' ' }, 'Category is required'],
    [
      '/products/new',
      { ...fresh, images: [await world.upload(await world.owner(), PNG)] },
      'Upload it again',
    ],
    ['/stock', { items: [count, { sku: 'nothing', stock: 1 }] }, 'No product has the SKU nothing'],
    ['/stock', { items: [count, count] }, 'given twice'],
    ['/stock', { items: [{ ...count, stock: -1 }] }, 'negative'],
    [
      '/collections/new',
      { name: 'Picks', productIds: [product.id, 'nothing'] },
      'No product has the id nothing',
    ],
  ] as const) {
    expect(await world.push(path, body)).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining(cause) },
    });
  }
  const clinicKey = await world.key((await world.clinic()).id);
  for (const [path, body] of [
    ['/products/new', fresh],
    ['/stock', { items: [count] }],
    ['/collections/new', { name: 'Picks', productIds: [product.id] }],
  ] as const) {
    expect((await clinicKey.put(path, body)).status).toBe(403);
  }
  expect(await everything()).toEqual(before);
});

test('of several products that claim one new SKU at once, one gets it', async () => {
  const product = { ...(await server.world.product()), variants: [pack('contested', 100)] };
  const replies = await Promise.all(
    [1, 2, 3, 4].map((n) => server.world.push(`/products/rival-${n}`, product)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
});

test('collections keep their order, and show only what is on sale', async () => {
  const { world } = server;
  const [one, other, gone] = [
    await world.product(),
    await world.product(),
    await world.product({ retired: true }),
  ];
  const put = async (id: string, products: { id: string }[], fields = {}) =>
    ok(
      await world.push(`/collections/${id}`, {
        name: id,
        productIds: products.map((each) => each.id),
        ...fields,
      }),
    );
  await put('later', [one], { position: 2 });
  await put('sooner', [other, gone, one], { position: 1 });
  await put('bare', [gone]);
  await put('withdrawn', [one], { retired: true });

  const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);
  const { items } = ok(await world.api.get('/collections'));
  expect(items.map(({ id, products }: any) => [id, idsOf(products)])).toEqual([
    ['sooner', [other.id, one.id]],
    ['later', [one.id]],
  ]);
  const listed = async (id: string) =>
    idsOf(ok(await world.api.get(`/products?collection=${id}&sort=newest`)).items);
  expect([await listed('sooner'), await listed('withdrawn'), await listed('none')]).toEqual([
    [other.id, one.id],
    [],
    [],
  ]);
});

test('a product with every text at its limit, in a wide script, is saved and found', async () => {
  let letter = 0x4e00;
  const text = (length: number) =>
    Array.from({ length }, () => String.fromCodePoint((letter += 17))).join('');
  const variants = Array.from({ length: 20 }, (_, index) => ({
    ...pack(`wide-${index}`, 1),
    label: text(40),
  }));
  const { id, brand } = await server.world.product({ name: text(120), brand: text(60), variants });
  expect(ok(await server.world.api.get(`/products?q=${brand}`)).items).toMatchObject([{ id }]);
});

test('a product may be in a category that has no tile', async () => {
  const { id } = await server.world.product({ category: 'Toys' });
  expect(ok(await server.world.api.get('/products?category=toys')).items).toMatchObject([
    { id, category: 'toys' },
  ]);
});
