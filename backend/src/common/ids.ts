import { createHash, randomBytes } from 'node:crypto';

import { v7 } from 'uuid';

/** Later ids sort later, which keeps indexes compact and lets lists page by id. */
export const newId = (): string => v7();

export const newSecret = (): string => randomBytes(32).toString('base64url');

export const digestOf = (text: string): string => createHash('sha256').update(text).digest('base64url');
