import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ lie at the same depth, so one relative path serves both.
const besideSource = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = besideSource('migrations');
export const WEB_BUILD_DIR = besideSource('../apps/owner-app/dist');
export const SAMPLE_PICTURES_DIR = besideSource('sample-pictures');
