import { randomUUID } from 'node:crypto';

import { SERVICE_CATEGORIES } from '@pet-clinic/contracts/clinics';
import { indiaInstant } from '@pet-clinic/contracts/india-time';

import { fileForm, PDF } from './files';

export interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

export const at = (date: string, clock: string) => indiaInstant(date, clock).toISOString();

/** "201", or "409 slot_filled". */
export const outcome = ({ status, body }: Reply) => (status < 300 ? `${status}` : `${status} ${body.code}`);

export function ok({ status, body }: Reply) {
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

export function clientFor(base: string, token = '') {
  const call =
    (method: string) =>
    async (path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Reply> => {
      const response = await fetch(base + path, {
        method,
        body: body instanceof FormData ? body : JSON.stringify(body),
        headers: {
          ...(body !== undefined && !(body instanceof FormData) && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const text = await response.text();
      return {
        status: response.status,
        body: text ? JSON.parse(text) : undefined,
        headers: response.headers,
      };
    };
  return {
    token,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
export type Client = ReturnType<typeof clientFor>;

type SlotRow = readonly [clock: string, capacity: number, minutes?: number, category?: string];

// Numbered in order, because two of a thousand random phone numbers are sometimes the same.
let phonesUsed = 0;

/** A mobile number that this process has not signed in with. */
export const unusedPhone = () => String(9_845_010_000 + phonesUsed++);

/** Sets a scene on a demo server, through its API alone. */
export class World {
  readonly api: Client;
  private networkKey?: Promise<Client>;

  constructor(readonly url: string) {
    this.api = clientFor(`${url}/api/v1`);
  }

  async owner() {
    const phone = `+91${unusedPhone()}`;
    const { demoCode } = ok(await this.api.post('/auth/otp', { phone }));
    const { token, user } = ok(await this.api.post('/auth/verify', { phone, code: demoCode }));
    return { ...clientFor(`${this.url}/api/v1`, token), user, phone };
  }

  async pet(owner: Client, fields = {}) {
    return ok(await owner.post('/pets', { name: 'Bruno', species: 'dog', ...fields }));
  }

  /** Answers the key. The client is an owner's or a clinic system's. */
  async upload(client: Client, bytes: Uint8Array = PDF): Promise<string> {
    return ok(await client.post('/media', fileForm(bytes))).key;
  }

  async download(key: string, client: Client = this.api) {
    const response = await fetch(`${this.url}/api/v1/media/${key}`, {
      headers: client.token ? { authorization: `Bearer ${client.token}` } : {},
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, bytes };
  }

  async key(clinicId?: string) {
    const { key } = ok(await this.api.post('/demo/clinic-keys', { clinicId }));
    return clientFor(`${this.url}/api/v1/clinic-system`, key);
  }

  async setNow(now: string | null) {
    ok(await this.api.post('/demo/clock', { now }));
  }

  clinic(fields = {}) {
    const place = { city: 'Pune', area: 'Baner', lat: 18.559, lng: 73.7868, phone: '+910000000100' };
    return this.create('clinics', {
      name: 'Test Clinic',
      ...place,
      hours: {},
      services: SERVICE_CATEGORIES,
      ...fields,
    });
  }

  service(fields = {}) {
    const terms = {
      species: ['dog', 'cat'],
      durationMin: 30,
      pricePaise: 100_000,
      memberDiscountCategory: 'grooming',
    };
    return this.create('services', { name: 'Test Bath', category: 'grooming', ...terms, ...fields });
  }

  /** `variant` shapes the one default variant, whose SKU is answered as `sku`. */
  async product(fields = {}, variant = {}) {
    const pack = { sku: randomUUID(), label: '1 kg', pricePaise: 45_000, mrpPaise: 1_000_000, stock: 10 };
    const kind = { name: 'Test Kibble', brand: 'Testbrand', species: ['dog'], category: 'food' };
    const product = await this.create('products', {
      ...kind,
      variants: [{ ...pack, ...variant }],
      ...fields,
    });
    return { ...product, sku: product.variants[0].sku as string };
  }

  slots(clinicId: string, date: string, rows: readonly SlotRow[]) {
    const slots = rows.map(([clock, capacity, durationMin = 30, serviceCategory = 'grooming']) => ({
      start: at(date, clock),
      capacity,
      durationMin,
      serviceCategory,
    }));
    return this.push(`/clinics/${clinicId}/slots`, { from: date, to: date, slots });
  }

  async push(path: string, body: unknown) {
    return (await (this.networkKey ??= this.key())).put(path, body);
  }

  private async create(collection: string, fields: object): Promise<any> {
    const resource = { id: randomUUID(), ...fields };
    ok(await this.push(`/${collection}/${resource.id}`, resource));
    return resource;
  }
}
