import { sql } from 'kysely';

import { allOf, anyOf, term } from './search-terms';
import type { Snapshot } from '../common/backend';

const MAX_LISTED_COMPLETIONS = 24;
const JOINING_WORDS = ['a', 'and', 'for', 'in', 'my', 'of', 'the', 'with'];

interface Spellings {
  typed: string;
  /** What was typed and its singular, as far as the catalogue has them. */
  whole: string[];
  /** The catalogue's words that begin with what was typed, itself included. */
  completions: string[];
  /** The catalogue's words that are one slip away. */
  near: string[];
}

/** One way to read a search, as tsquery text. */
export interface Reading {
  matches: string;
  /** The same matches, split into groups with the most relevant first. */
  tiers: string[];
}

const singularOf = (word: string): string => word.replace(/ies$/, 'y').replace(/(?<=x|ch|sh)es$|s$/, '');

/** "Food for dogs" asks for no product with "for" in its name. */
function withoutJoiningWords(words: string[]): string[] {
  const telling = words.filter((word) => !JOINING_WORDS.includes(word));
  return telling.length > 0 ? telling : words;
}

function termsFor({ typed, whole, completions, near }: Spellings): { whole: string[]; begun: string[] } {
  // Listed words cost less than a prefix, which makes the index gather every match before the first is read.
  const begun =
    completions.length > MAX_LISTED_COMPLETIONS
      ? [`${term(typed)}:*`]
      : completions.filter((word) => word !== typed).map(term);
  if (whole.length > 0) return { whole: whole.map(term), begun };
  return { whole: begun.length > 0 ? begun : [typed, ...near].map(term), begun: [] };
}

/** Corrects only the words that begin no word of the catalogue. Whole words rank above beginnings. */
function asTyped(words: Spellings[]): Reading {
  const terms = words.map(termsFor);
  const matches = allOf(terms.map(({ whole, begun }) => anyOf([...whole, ...begun])));
  const best = allOf(terms.map(({ whole }) => anyOf(whole)));
  const begun = terms.flatMap((word) => word.begun);
  return { matches, tiers: begun.length > 0 ? [best, allOf([matches, anyOf(begun), `!${best}`])] : [best] };
}

/** For a slip that spells another word, as "cot food" does where there is cotton. */
function withEveryWordDoubted(words: Spellings[]): Reading {
  const matches = allOf(
    words.map((word) => {
      const { whole, begun } = termsFor(word);
      return anyOf([...whole, ...begun, ...word.near.map(term)]);
    }),
  );
  return { matches, tiers: [matches] };
}

export async function readSearch(
  { db }: Snapshot,
  words: string[],
): Promise<{ plain: Reading; doubted: Reading }> {
  const asked = withoutJoiningWords(words);
  const { rows } = await sql<Spellings>`
    select typed, near_words(typed) as near,
      array(select word from search_words where word in (typed, singular)) as whole,
      array(select word from search_words where word >= typed and word < typed || chr(1114111)
            order by word limit ${sql.lit(MAX_LISTED_COMPLETIONS + 1)}) as completions
    from unnest(${asked}::text[], ${asked.map(singularOf)}::text[]) asked (typed, singular)`.execute(db);
  return { plain: asTyped(rows), doubted: withEveryWordDoubted(rows) };
}
