// Redraws the sample catalogue's pictures: npx tsx scripts/draw-sample-pictures.ts
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium';
import { inRepository } from './freshness';
import { SHAPES } from './sample-picture-shapes';
import { pictureFile, SAMPLE_PICTURES, type SamplePicture } from '../backend/src/demo/sample-ranges';
import { SAMPLE_PICTURES_DIR } from '../backend/src/paths';

const SIZE = 560;
const font = await readFile(
  inRepository('node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  'base64',
);

function pageFor({ shape, colour, heading = '', caption = '' }: SamplePicture): string {
  const draw = SHAPES[shape];
  if (!draw) throw new Error(`There is no drawing of a ${shape}.`);
  const mix = (percent: number, other: string): string =>
    `color-mix(in srgb, ${colour} ${percent}%, ${other})`;
  return `<style>
    @font-face { font-family: Inter; src: url(data:font/ttf;base64,${font}) }
    body { margin: 0; background: ${mix(10, 'white')} }
    svg { display: block; font-family: Inter; text-anchor: middle }
    .c { fill: ${colour} } .dark { fill: ${mix(70, 'black')} } .pale { fill: ${mix(20, 'white')} }
    .line, .line-dark { fill: none; stroke: ${colour}; stroke-linecap: round; stroke-linejoin: round }
    .line-dark { stroke: ${mix(70, 'black')} }
  </style>
  <svg viewBox="0 0 200 200"><circle class="pale" cx="100" cy="102" r="84"/>
    <ellipse class="dark" cx="100" cy="177" rx="62" ry="6" opacity=".16"/>${draw({ heading, caption })}</svg>`;
}

await rm(SAMPLE_PICTURES_DIR, { recursive: true, force: true });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const picture of SAMPLE_PICTURES) {
    await page.setContent(pageFor(picture));
    await page.screenshot({ path: join(SAMPLE_PICTURES_DIR, pictureFile(picture)), quality: 78 });
  }
} finally {
  await browser.close();
}
