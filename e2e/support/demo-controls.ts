import type { ApiCaller } from './api-client';

/** The demo server's clock, payment and fault controls. */
export class DemoControls {
  private readonly faulted: [method: string, path: string][] = [];

  constructor(private readonly api: ApiCaller) {}

  /** Freezes the server's clock. The app follows it from its next reply. */
  setClock(now: string | Date | null) {
    return this.api.post('/demo/clock', { now });
  }

  nextPayment(next: 'success' | 'failed', delayMs?: number) {
    return this.api.post('/demo/payments', { next, delayMs });
  }

  fault(method: string, path: string, respond: 409 | 422 | 429 | 'timeout', times = 1) {
    if (times > 0) this.faulted.push([method, path]);
    return this.api.post('/demo/faults', { method, path, respond, times });
  }

  /** A client for `/clinic-system/…`, for one clinic or for the whole network. */
  async clinicSystem(clinicId?: string) {
    return this.api.as((await this.api.post('/demo/clinic-keys', { clinicId })).key);
  }

  async reset() {
    for (const [method, path] of this.faulted) await this.fault(method, path, 429, 0);
    await this.setClock(null);
    await this.nextPayment('success');
  }
}
