import {
  LIFE_STAGES,
  PRODUCT_CATEGORIES,
  PRODUCT_SORTS,
  type Product,
} from '@pet-clinic/contracts/catalogue';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { useTestServer } from '../../testing/test-server';
import { ok } from '../../testing/world';

const server = useTestServer();

const get = (query: object) => server.world.api.get(`/products?${new URLSearchParams({ ...query })}`);

async function listAll(query: object): Promise<Product[]> {
  const { items, nextCursor } = ok(await get(query));
  return nextCursor ? [...items, ...(await listAll({ ...query, cursor: nextCursor }))] : items;
}

describe('search', () => {
  const SHELF = {
    kibble: { name: 'Chicken & Rice Kibble', brand: 'Tailwell', lifeStage: 'puppy' },
    gravy: { name: 'Salmon Gravy', brand: 'Crème Bowl', species: ['cat'] },
    wand: { name: 'Catnip Wand', category: 'accessories', popularity: 9 },
    coat: { name: 'Cotton Coat', category: 'accessories' },
    toy: { name: `Bruno's "100%" Tug_Toy`, category: 'accessories' },
    hindi: { name: 'कुत्ते का खाना' },
    tamil: { name: 'நாய் உணவு' },
  };
  const found = async (q: string, query = {}) =>
    (await listAll({ q, limit: 1, ...query })).map(({ id }) => id);

  beforeAll(async () => {
    for (const [id, fields] of Object.entries(SHELF))
      await server.world.product({ id, ...fields }, { label: id === 'kibble' ? '2.5 kg' : 'Standard' });
  });

  test.each([
    ['RICE   chicken', 'kibble'],
    ['tailw chi kib', 'kibble'],
    ['२.५kg', 'kibble'],
    ['chicken and rice for puppies', 'kibble'],
    ['creme', 'gravy'],
    ['brunos toys', 'toy'],
    ['"100%" tug_toy', 'toy'],
    ['खाना कुत्', 'hindi'],
    ['कुते', 'hindi'],
    ['உணவு', 'tamil'],
    ['chik', 'kibble'],
    ['cta food', 'gravy'],
    ['cot food', 'gravy'],
  ])('"%s" finds the %s alone', async (q, id) => {
    expect(await found(q)).toEqual([id]);
  });

  test.each([
    '%',
    '_',
    "' or 1=1 --",
    '\\',
    'salmon | rice',
    '!salmon & rice:*',
    'salmon rice',
    '3.5 kg',
    'xylophone',
  ])('"%s" is only text, and finds nothing', async (q) => expect(await found(q)).toEqual([]));

  test('a whole word ranks above a beginning, and a right word is not corrected', async () => {
    expect(await found('cat')).toEqual(['gravy', 'wand']);
    expect(await found('cat', { sort: 'newest' })).toEqual(['wand', 'gravy']);
    expect(await found('coat', { species: 'cat' })).toEqual([]);
  });

  test('a corrected search pages to its end', async () => {
    await server.world.product({ id: 'pate', name: 'Liver Pâté', species: ['cat'] });
    expect(await found('cot food')).toEqual(['gravy', 'pate']);
  });

  test('any one slip in any word still finds the product', async () => {
    const words = ['chicken', 'rice', 'dog', 'food', 'tailwell', 'kibble'];
    const slips = fc.tuple(
      fc.constantFrom(...words),
      fc.nat(),
      fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
      fc.nat(3),
    );
    await fc.assert(
      fc.asyncProperty(slips, async ([word, place, letter, kind]) => {
        const [head, tail] = [word.slice(0, place % word.length), word.slice(place % word.length)];
        const slip = [
          letter + tail.slice(1),
          letter + tail,
          tail.slice(1),
          tail.charAt(1) + tail[0] + tail.slice(2),
        ][kind];
        expect(await found(`${head}${slip} 2.5`)).toEqual(['kibble']);
      }),
      { seed: 1, numRuns: 80 },
    );
  });

  test('no text makes a search fail', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async (q) => {
        expect((await get({ q })).status).toBe(200);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('listing', () => {
  const BRANDS = ['Wag & Co', 'Wag', 'पंजा'];
  const PRICES = [10_000, 20_000, 30_000];
  const traits = fc.record({
    name: fc.constantFrom('Zinc Mix', 'Zincite Mix', 'Plain Mix'),
    brand: fc.constantFrom(...BRANDS),
    species: fc.subarray(['dog', 'cat'], { minLength: 1 }),
    category: fc.constantFrom(...PRODUCT_CATEGORIES.slice(0, 2)),
    lifeStage: fc.constantFrom(...LIFE_STAGES.slice(0, 2)),
    popularity: fc.nat(1),
    pricePaise: fc.constantFrom(...PRICES),
  });
  const shelf = fc
    .sample(traits, { seed: 1, numRuns: 40 })
    .map((each, arrival) => ({ ...each, arrival, id: `p${(arrival * 7) % 40}` }));
  type Stocked = (typeof shelf)[number];

  beforeAll(async () => {
    for (const product of shelf) await server.world.product(product, { pricePaise: product.pricePaise });
  });

  test('filters combine, and pages neither repeat nor skip where prices tie', async () => {
    const queries = fc.record(
      {
        q: fc.constantFrom('mix', 'zinc'),
        sort: fc.constantFrom(...PRODUCT_SORTS),
        limit: fc.integer({ min: 2, max: 9 }),
        brand: fc.constantFrom(...BRANDS),
        species: fc.constantFrom('dog', 'cat'),
        category: fc.constantFrom('food', 'treats'),
        lifeStage: fc.constantFrom('puppy', 'kitten'),
        minPaise: fc.constantFrom(...PRICES),
        maxPaise: fc.constantFrom(...PRICES),
      },
      { requiredKeys: ['q', 'sort', 'limit'] },
    );
    await fc.assert(
      fc.asyncProperty(
        queries,
        fc.subarray(['brand', 'species', 'category', 'lifeStage'] as const),
        async (query, unset) => {
          for (const name of unset) delete query[name];
          const rank = (each: Stocked) =>
            ({
              relevance: (query.q === 'zinc' && each.name.startsWith('Zincite') ? 10 : 0) - each.popularity,
              price_asc: each.pricePaise,
              price_desc: -each.pricePaise,
              newest: -each.arrival,
            })[query.sort];
          const expected = shelf
            .filter((each) => each.name.toLowerCase().includes(query.q))
            .filter((each) =>
              (['brand', 'category', 'lifeStage'] as const).every(
                (name) => each[name] === (query[name] ?? each[name]),
              ),
            )
            .filter((each) => !query.species || each.species.includes(query.species))
            .filter(
              ({ pricePaise }) =>
                pricePaise >= (query.minPaise ?? 0) && pricePaise <= (query.maxPaise ?? Infinity),
            )
            .sort((one, other) => rank(one) - rank(other) || (one.id < other.id ? -1 : 1));
          expect((await listAll(query)).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
        },
      ),
      { seed: 1, numRuns: 80 },
    );
  });

  test('filters are read as typed, and a blank one is no filter', async () => {
    const clean = await listAll({ brand: 'Wag & Co', species: 'dog', category: 'treats' });
    expect(clean).not.toEqual([]);
    expect(
      await listAll({
        brand: ' wag  & CO',
        species: 'Dog',
        category: 'Treat',
        q: ' ',
        maxPaise: '',
        sort: '',
      }),
    ).toEqual(clean);
    const brands = ok(await server.world.api.get('/brands?category=treats')).items.map(
      ({ name }: any) => name,
    );
    expect(brands.sort()).toEqual(BRANDS.toSorted());
  });

  test('a bad filter, or a cursor from another order, is refused by name', async () => {
    const { nextCursor } = ok(await get({ sort: 'newest', limit: 1 }));
    for (const query of [
      { cursor: nextCursor },
      { cursor: 'junk' },
      { sort: 'best' },
      { minPaise: 'ten' },
      { q: 'a\0b' },
    ]) {
      const { status, body } = await get(query);
      expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(query)]);
    }
  });
});
