import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

export type Weight = 400 | 600;

/** Each has a block of 128 code points, in this order from U+0900. */
const INDIAN_SCRIPTS = [
  'devanagari',
  'bengali',
  'gurmukhi',
  'gujarati',
  'oriya',
  'tamil',
  'telugu',
  'kannada',
  'malayalam',
] as const;

const LATIN_FILES = {
  400: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  600: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

// Inter's contextual forms are ornaments that take most of the shaping time.
const LATIN_FEATURES = { calt: false, ccmp: false };
// fontkit gives Bengali vowel signs their word-initial form everywhere, which breaks a word's headline.
const INDIAN_FEATURES = { init: false };

const { resolve } = createRequire(import.meta.url);
const opened = new Map<string, Font>();

function openFont(file: string, features: Record<string, boolean>): Font {
  const font = create(readFileSync(resolve(file))) as Font;
  const layout = font.layout.bind(font);
  // Features given through pdfkit would bypass its cache of shaped words.
  font.layout = (text) => layout(text, { ...features });
  opened.set(file, font);
  return font;
}

/** The font for a character's script, opened on first use. It may still lack the character. */
export function fontFor(codePoint: number, weight: Weight): Font {
  const script = INDIAN_SCRIPTS[Math.floor((codePoint - 0x900) / 128)];
  const file = script
    ? `@fontsource/noto-sans-${script}/files/noto-sans-${script}-${script}-${weight}-normal.woff`
    : LATIN_FILES[weight];
  return opened.get(file) ?? openFont(file, script ? INDIAN_FEATURES : LATIN_FEATURES);
}
