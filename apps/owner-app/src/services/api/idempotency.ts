import { randomUUID } from 'expo-crypto';

import { onSignOut } from '@/context/session';

/** Writes whose answer has not arrived, by key. Sending one again reuses its key, so it happens once. */
const unanswered = new Map<string, { path: string; body: string }>();

onSignOut(() => unanswered.clear());

export function keyForWrite(path: string, data: unknown): string {
  // Two uploads cannot be told apart by their bodies; a caller that retries one passes its own key.
  if (data instanceof FormData) return randomUUID();
  const body = JSON.stringify(data ?? null);
  const key =
    [...unanswered].find(([, write]) => write.path === path && write.body === body)?.[0] ?? randomUUID();
  unanswered.set(key, { path, body });
  return key;
}

export function markAnswered(key: string): void {
  unanswered.delete(key);
}

/** Once an item is changed or removed, creating its like is a new action and not a retry. */
export function markItemChanged(itemPath: string): void {
  if (itemPath.endsWith('/quote')) return;
  for (const [key, write] of unanswered) if (itemPath.startsWith(`${write.path}/`)) unanswered.delete(key);
}
