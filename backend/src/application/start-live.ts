import { loadProviders } from './load-providers';
import { PRODUCT } from './product';
import type { Settings } from './settings';
import { type RunningServer, startServer } from './start-server';

export async function startLive(settings: Settings, webDir?: string): Promise<RunningServer> {
  // First, so that a start that is refused leaves no database behind.
  const providers = await loadProviders(settings.providersFile);
  const clock = { now: () => new Date() };
  return startServer(settings, 'live', () => ({ clock, providers, subjects: PRODUCT, webDir }));
}
