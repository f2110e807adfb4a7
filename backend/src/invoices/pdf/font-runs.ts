import type { Font } from 'fontkit';

import { fontFor, type Weight } from './fonts';

export interface Run {
  text: string;
  font: Font;
}

const UNKNOWN = '□';
const EMOJI = /\p{Emoji_Presentation}[\p{Cf}\p{M}]*|\p{Extended_Pictographic}\ufe0f[\p{Cf}\p{M}]*/gu;
// Joiners choose between the forms of a conjunct, so they alone of the invisible characters are kept.
const INVISIBLE = /(?!\p{Join_Control})[\p{Default_Ignorable_Code_Point}\u20e3]/gu;
const CLUSTER = /.[\p{M}\p{Join_Control}]*/gsu;

const codePointOf = (character: string): number => character.codePointAt(0) ?? 0;

export const withoutEmoji = (text: string): string => text.replace(EMOJI, '').replace(INVISIBLE, '');

function printable(cluster: string, weight: Weight): Run {
  const font = fontFor(codePointOf(cluster), weight);
  const isKnown = (character: string): boolean => font.hasGlyphForCodePoint(codePointOf(character));
  if (!isKnown(cluster)) return { font: fontFor(codePointOf(UNKNOWN), weight), text: UNKNOWN };
  return { font, text: cluster.length === 1 ? cluster : [...cluster].filter(isKnown).join('') };
}

/** pdfkit has no font fallback, so text is cut wherever its font changes. Each run is shaped as a whole. */
export function fontRuns(text: string, weight: Weight): Run[] {
  const runs: Run[] = [];
  for (const [cluster] of text.matchAll(CLUSTER)) {
    const next = printable(cluster, weight);
    const last = runs.at(-1);
    if (last?.font === next.font) last.text += next.text;
    else runs.push(next);
  }
  return runs;
}
