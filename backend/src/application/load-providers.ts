import { pathToFileURL } from 'node:url';

import type { Providers } from '../common/providers';
import { SetupError } from '../common/setup-error';

const METHODS: Record<keyof Providers, string[]> = {
  codeSender: ['send'],
  paymentGateway: ['charge', 'refund'],
  receiptVerifier: ['verify'],
};

export async function loadProviders(file: string): Promise<Providers> {
  const loaded = await import(pathToFileURL(file).href).catch((error: unknown) => {
    throw new SetupError(
      `PROVIDERS must be a JavaScript module, and ${file} did not load.\n${String(error)}`,
    );
  });
  const exported = { ...loaded.default, ...loaded };
  if (!exported.codeSender) {
    throw new SetupError(`${file} exports no codeSender. Without one, no owner could sign in.`);
  }
  for (const [name, methods] of Object.entries(METHODS)) {
    const missing = exported[name] && methods.find((method) => typeof exported[name][method] !== 'function');
    if (missing) throw new SetupError(`The ${name} that ${file} exports has no ${missing} function.`);
  }
  return {
    codeSender: exported.codeSender,
    paymentGateway: exported.paymentGateway || undefined,
    receiptVerifier: exported.receiptVerifier || undefined,
  };
}
