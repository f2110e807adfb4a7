import type { ProductQuery } from '@pet-clinic/contracts/catalogue';
import type { ProductPush } from '@pet-clinic/contracts/catalogue-push';
import { asciiDigits } from '@pet-clinic/contracts/typed-input';

import { digestOf } from '../common/ids';

/** Drops case, Latin accents, apostrophes and invisible characters. Indian vowel signs stay. */
const fold = (text: string): string =>
  asciiDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['‘’\p{Cf}]/gu, '');

/** Words hold only letters, marks, digits and decimal points, so nothing typed can act as query syntax. */
export function wordsIn(text: string): string[] {
  const spaced = fold(text).replace(/\b([\d.]+)(kg|g|mg|ml|l)\b/g, '$1 $2');
  return [...new Set(spaced.match(/\d+\.\d+|[\p{L}\p{M}\p{N}]{1,64}/gu))];
}

// A product's terms must fit in an index row, in any script.
const MAX_SEARCHED_CHARACTERS = 400;

export function wordsOf({ name, brand, category, species, lifeStage, variants }: ProductPush): string[] {
  const labels = variants.map(({ label }) => label);
  const words = wordsIn([name, brand, category, lifeStage, ...species, ...labels].join(' '));
  let length = 0;
  return words.filter((word) => (length += word.length + 1) <= MAX_SEARCHED_CHARACTERS);
}

type Facets = Pick<ProductQuery, 'brand' | 'category' | 'lifeStage' | 'species'>;

/** Filters are terms too, so one index serves any mix of words and filters. No word starts with #. */
function facetTerms({ brand, category, lifeStage, species }: Facets): string[] {
  return Object.entries({ brand, category, lifeStage, species }).flatMap(([facet, value]) =>
    value ? [`#${digestOf(`${facet} ${fold(value)}`).slice(0, 11)}`] : [],
  );
}

export const termsOf = (product: ProductPush): string[] => [
  ...wordsOf(product),
  ...product.species.flatMap((species) => facetTerms({ ...product, species })),
];

export const term = (word: string): string => `'${word}'`;
export const anyOf = (queries: string[]): string => `(${queries.join(' | ')})`;
export const allOf = (queries: string[]): string => `(${queries.join(' & ')})`;

/** The tsquery for a product that meets all these, or null when there is nothing to meet. */
export function matching(facets: Facets, search?: string): string | null {
  const parts = [...facetTerms(facets).map(term), ...(search ? [search] : [])];
  return parts.length > 0 ? allOf(parts) : null;
}
