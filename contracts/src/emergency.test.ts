import { expect, test } from 'vitest';

import type { Clinic } from './clinics';
import { emergencyOrder } from './emergency';

const clinic = (id: string, city: string, lat: number, emergency24x7: boolean): Clinic => ({
  id,
  name: id,
  city,
  area: '',
  address: '',
  phone: '',
  lat,
  lng: 77,
  emergency24x7,
  services: [],
  closures: [],
  hours: { mon: [{ opens: '09:00', closes: '21:00' }] },
});
const clinics = [
  clinic('day', 'Delhi', 28.5, false),
  clinic('far', 'Delhi', 28.7, true),
  clinic('over-border', 'Gurugram', 28.4, true),
];
const order = (clock: string, caller: object) =>
  emergencyOrder(clinics, `2027-03-01T${clock}:00+05:30`, caller).map(({ id }) => id);

test('with a position, the nearest clinic that will answer comes first, in any city', () => {
  const caller = { position: { lat: 28.5, lng: 77 }, city: 'Delhi' };
  expect(order('12:00', caller)).toEqual(['day', 'over-border', 'far']);
  expect(order('02:00', caller)).toEqual(['over-border', 'far']);
});

test("without one, it is a 24/7 clinic in the caller's city, which must be known", () => {
  expect(order('12:00', { city: 'Delhi' })).toEqual(['far', 'day', 'over-border']);
  expect(order('12:00', {})).toEqual([]);
});
