import { beforeAll, describe, expect, test } from 'vitest';

import { bookingScene, listOf } from '../../testing/booking-scene';
import { JPEG, PDF, pdfOfSize, PNG } from '../../testing/files';
import { useTestServer } from '../../testing/test-server';
import { ok, outcome } from '../../testing/world';
import type { Events } from '../common/events';
import type { Subject } from '../common/subject';

const server = useTestServer();
const REPORT = { type: 'blood_report', title: 'Blood count', date: '2027-02-10' };
const RABIES = { type: 'vaccination', title: 'Yearly shot', date: '2027-02-01', nextDueDate: '2028-02-01' };

const announced: Events['dosesChanged'][] = [];
beforeAll(() => {
  const listener: Subject = {
    name: 'Listener',
    reactions: { dosesChanged: async (_, event) => announced.push(event) },
  };
  server.backend.subjects = [...server.backend.subjects, listener];
});
const dosesOf = (pet: { id: string }) => announced.filter(({ petId }) => petId === pet.id).at(-1)?.doses;

const stored = async () => [
  await server.db.selectFrom('records').selectAll().orderBy('id').execute(),
  await server.db.selectFrom('fileUses').selectAll().orderBy('holder').orderBy('key').execute(),
];

async function ownerWithPet() {
  const owner = await server.world.owner();
  const pet = await server.world.pet(owner);
  const path = `/pets/${pet.id}/records`;
  return {
    ...owner,
    pet,
    path,
    add: async (fields = {}) => ok(await owner.post(path, { ...REPORT, ...fields })),
    timeline: (query = '') => listOf(owner, path + query),
    statusOfFile: async (key: string) => (await server.world.download(key, owner)).status,
  };
}

async function clinicDesk(...patients: { phone: string }[]) {
  const clinic = await server.world.clinic();
  const key = await server.world.key(clinic.id);
  for (const { phone } of patients) ok(await key.post(`/clinics/${clinic.id}/check-ins`, { phone }));
  return { ...key, clinic, path: `/clinics/${clinic.id}/records/R-1` };
}

test('a server without sample data names no sample account', async () => {
  expect(ok(await server.world.api.get('/config')).sampleAccountPhone).toBeNull();
});

describe("an owner's records", () => {
  test('are added once, edited and deleted with their files', async () => {
    const owner = await ownerWithPet();
    const [scan, photo] = [await server.world.upload(owner), await server.world.upload(owner, JPEG)];
    const typed = {
      ...REPORT,
      type: ' Blood_Report ',
      title: '  रक्त  <b>जाँच</b> ',
      fileKeys: [scan, photo, scan],
    };
    const send = () => owner.post(owner.path, typed, { 'idempotency-key': 'once' });
    const [first, repeat] = await Promise.all([send(), send()]);

    expect(first.status).toBe(201);
    expect(await owner.timeline()).toEqual([repeat.body]);
    expect(first.body).toMatchObject({
      source: 'user',
      type: 'blood_report',
      title: 'रक्त <b>जाँच</b>',
      date: '2027-02-10',
      fileKeys: [scan, photo],
      files: [{ contentType: 'application/pdf', sizeBytes: PDF.length }, { contentType: 'image/jpeg' }],
    });

    const address = `/records/${first.body.id}`;
    expect(ok(await owner.patch(address, { title: 'CBC' }))).toEqual({ ...first.body, title: 'CBC' });
    ok(await owner.patch(address, { fileKeys: [photo] }));
    expect([await owner.statusOfFile(scan), await owner.statusOfFile(photo)]).toEqual([404, 200]);

    expect(outcome(await owner.delete(address))).toBe('204');
    expect([await owner.timeline(), await owner.statusOfFile(photo)]).toEqual([[], 404]);
  });

  test('take ten files and today in India, and refuse more or later', async () => {
    await server.world.setNow('2027-02-28T18:30:00Z');
    const owner = await ownerWithPet();
    const keys = await Promise.all(
      Array.from({ length: 11 }, (_, extra) => server.world.upload(owner, pdfOfSize(2000 + extra))),
    );
    const record = await owner.add({ date: '2027-03-01', fileKeys: keys.slice(1) });
    const before = await stored();

    for (const [field, value] of [
      ['fileKeys', keys],
      ['date', '2027-03-02'],
      ['date', '2027-02-30'],
      ['nextDueDate', '2027-02-09'],
      ['title', '  '],
      ['type', 'selfie'],
    ] as const) {
      const added = await owner.post(owner.path, { ...REPORT, [field]: value });
      const changed = await owner.patch(`/records/${record.id}`, { [field]: value });
      for (const { status, body } of [added, changed])
        expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    }
    expect(await stored()).toEqual(before);
  });

  test('page by date with no gap or repeat, and filter by type', async () => {
    const owner = await ownerWithPet();
    const days = ['03', '01', '03', '02', '03', '01', '02'];
    for (const [index, day] of days.entries())
      await owner.add({ title: `${index}`, date: `2027-02-${day}`, type: index % 2 ? 'xray' : 'other' });

    async function walk(query: string, cursor = ''): Promise<string> {
      const { items, nextCursor } = ok(await owner.get(`${owner.path}?limit=2&cursor=${cursor}${query}`));
      const titles = items.map((record: any) => record.title).join('');
      return nextCursor ? titles + (await walk(query, nextCursor)) : titles;
    }
    expect([await walk(''), await walk('&type=XRAY')]).toEqual(['4206351', '351']);
    expect(outcome(await owner.get(`${owner.path}?cursor=nonsense`))).toBe('422 invalid');
  });

  test('announce the remaining doses after each change to a vaccination', async () => {
    const owner = await ownerWithPet();
    await owner.add({ nextDueDate: '2028-01-01' });
    expect(dosesOf(owner.pet)).toBeUndefined();

    const { id } = await owner.add(RABIES);
    const dose = { recordId: id, vaccineName: 'Yearly shot', date: '2027-02-01', nextDueDate: '2028-02-01' };
    expect(dosesOf(owner.pet)).toEqual([dose]);
    ok(await owner.patch(`/records/${id}`, { vaccineName: 'Rabies', nextDueDate: '' }));
    expect(dosesOf(owner.pet)).toEqual([{ ...dose, vaccineName: 'Rabies', nextDueDate: null }]);
    ok(await owner.patch(`/records/${id}`, { type: 'other' }));
    expect(dosesOf(owner.pet)).toEqual([]);
    ok(await owner.patch(`/records/${id}`, { type: 'vaccination' }));
    expect(dosesOf(owner.pet)).toHaveLength(1);
    ok(await owner.delete(`/records/${id}`));
    expect(dosesOf(owner.pet)).toEqual([]);
  });

  test('are not found by a second account, nor once the pet is deleted', async () => {
    const [owner, stranger] = [await ownerWithPet(), await ownerWithPet()];
    const key = await server.world.upload(owner);
    const address = `/records/${(await owner.add({ fileKeys: [key] })).id}`;
    const attempts = async (client: typeof owner) => [
      (await client.get(owner.path)).status,
      (await client.post(owner.path, REPORT)).status,
      (await client.get(address)).status,
      (await client.patch(address, { title: 'Mine' })).status,
      (await client.delete(address)).status,
      await client.statusOfFile(key),
    ];
    const before = await stored();

    expect(await attempts(stranger)).toEqual(Array(6).fill(404));
    expect(outcome(await stranger.post(stranger.path, { ...REPORT, fileKeys: [key] }))).toBe(
      '422 unknown_file',
    );
    ok(await owner.delete(`/pets/${owner.pet.id}`));
    expect(await attempts(owner)).toEqual(Array(6).fill(404));
    expect(await stored()).toEqual(before);
  });

  test("go with the account, as do the clinic's", async () => {
    const [owner, neighbour] = [await ownerWithPet(), await ownerWithPet()];
    const desk = await clinicDesk(owner);
    await neighbour.add();
    const before = await stored();
    await owner.add({ fileKeys: [await server.world.upload(owner)] });
    ok(await desk.put(desk.path, { ...RABIES, petId: owner.pet.id }));

    ok(await owner.delete('/me'));
    expect(outcome(await desk.put(desk.path, { ...RABIES, petId: owner.pet.id }))).toBe('404 not_found');
    expect(await stored()).toEqual(before);
  });
});

describe("a clinic's records", () => {
  test('are pushed once, read-only for the owner, corrected and retracted', async () => {
    const [owner, rightOwner] = [await ownerWithPet(), await ownerWithPet()];
    const desk = await clinicDesk(owner, rightOwner);
    const key = await server.world.upload(desk, PNG);
    const push = { ...RABIES, petId: owner.pet.id, fileKeys: [key] };
    const [record, repeat] = (await Promise.all([desk.put(desk.path, push), desk.put(desk.path, push)])).map(
      ok,
    );

    expect(record).toMatchObject({ source: 'clinic', clinicName: 'Test Clinic', id: repeat.id });
    expect(outcome(await owner.patch(`/records/${record.id}`, { title: 'Mine' }))).toBe('403 forbidden');
    expect(outcome(await owner.delete(`/records/${record.id}`))).toBe('403 forbidden');
    expect(await owner.timeline()).toEqual([record]);
    expect((await server.world.download(key, owner)).bytes).toEqual(PNG);

    ok(await desk.put(desk.path, { ...push, petId: rightOwner.pet.id, nextDueDate: undefined }));
    expect([await owner.timeline(), dosesOf(owner.pet), await owner.statusOfFile(key)]).toEqual([
      [],
      [],
      404,
    ]);
    expect(dosesOf(rightOwner.pet)).toMatchObject([{ recordId: record.id, nextDueDate: null }]);
    expect(await rightOwner.statusOfFile(key)).toBe(200);

    expect([outcome(await desk.delete(desk.path)), outcome(await desk.delete(desk.path))]).toEqual([
      '204',
      '204',
    ]);
    expect([
      await rightOwner.timeline(),
      dosesOf(rightOwner.pet),
      await rightOwner.statusOfFile(key),
    ]).toEqual([[], [], 404]);
  });

  test("stay within the key's reach", async () => {
    const [owner, unseen] = [await ownerWithPet(), await ownerWithPet()];
    const [desk, rival] = [await clinicDesk(owner), await clinicDesk(owner)];
    const push = { ...REPORT, petId: owner.pet.id };
    ok(await desk.put(desk.path, push));
    const rivalsFile = await server.world.upload(rival);
    const before = await stored();

    expect(
      [
        await desk.put(desk.path, { ...push, petId: unseen.pet.id }),
        await rival.put(desk.path, push),
        await rival.delete(desk.path),
        await desk.put(desk.path, { ...push, fileKeys: [rivalsFile] }),
        await rival.delete(rival.path),
      ].map(outcome),
    ).toEqual(['403 forbidden', '403 forbidden', '403 forbidden', '422 unknown_file', '204']);
    expect(await stored()).toEqual(before);

    ok(await rival.put(rival.path, push));
    expect(await owner.timeline()).toHaveLength(2);
  });

  test('may name a visit, but only one of that pet', async () => {
    const { clinic, owner, newOwner } = await bookingScene(server.world, [['10:00', 2]]);
    const [visit, anothers] = [ok(await owner.book('10:00')), ok(await (await newOwner()).book('10:00'))];
    const desk = await server.world.key(clinic.id);
    const push = (visitId: string) =>
      desk.put(`/clinics/${clinic.id}/records/R-1`, { ...REPORT, petId: owner.pet.id, visitId });

    ok(await push(visit.id));
    expect(outcome(await push(anothers.id))).toBe('422 invalid');
    expect(await listOf(owner, `/pets/${owner.pet.id}/records`)).toMatchObject([{ visitId: visit.id }]);
  });
});
