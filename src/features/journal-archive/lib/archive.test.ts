import { readFileSync } from 'node:fs';
import JSZip from 'jszip';
import { exported, jobOn, restored } from '@test/archives';
import { aMedia } from '@test/records';
import { momentsOf, TestPhone } from '@test/test-phone';

const KEPT = new Uint8Array(readFileSync('fixtures/format-1/export.zip'));

async function filled() {
  const phone = new TestPhone();
  const job = await jobOn(phone);
  await restored(job, KEPT);
  return { phone, job };
}

async function filesIn(zip: Uint8Array) {
  const { files } = await JSZip.loadAsync(zip, { checkCRC32: true });
  const contents: Record<string, string> = {};
  for (const [name, file] of Object.entries(files)) {
    contents[name] = await file.async('base64');
  }
  return contents;
}

async function altered(change: (zip: JSZip, json: string) => unknown) {
  const zip = await JSZip.loadAsync(KEPT);
  change(zip, await zip.file('moments.json')!.async('string'));
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

test('the kept export and stored journal of format 1 open, and agree', async () => {
  const old = new TestPhone();
  const values = readFileSync('fixtures/format-1/stored-journal.json', 'utf8');
  for (const [key, value] of Object.entries<string>(JSON.parse(values))) {
    old.storage.values.set(key, value);
  }
  const stored = (await old.start()).store.getState();
  const { phone, job } = await filled();
  const state = job.journal.store.getState();
  expect(stored.damaged).toEqual([]);
  expect(momentsOf(job.journal)).toHaveLength(5);
  expect(job.journal.moment('coffee')).toMatchObject({
    note: 'Café con Ana, ¡le dieron el trabajo!',
    personIds: ['ana'],
    dismissedPersonIds: ['sam'],
  });
  expect([state.weeks, state.people, state.stories]).toEqual([
    stored.weeks,
    stored.people,
    stored.stories,
  ]);
  expect(phone.files.files.size).toBe(2);
});

test.each([0, 1, 65_535, 262_144, 700_001])(
  'a file of %i bytes full of ZIP signatures makes the round trip',
  async (bytes) => {
    const { phone, job } = await filled();
    const content = Buffer.alloc(bytes, 'PK\x03\x04PK\x07\x08PK\x05\x06!');
    phone.files.files.set('media/big.jpg', new Uint8Array(content));
    const media = [aMedia({ id: 'big', momentId: 'new', bytes })];
    await job.journal.addMoment({ id: 'new', media });
    const { zip } = await exported(job);
    const fresh = await jobOn(new TestPhone('other'));
    expect((await restored(fresh, zip)).returned).toBe(6);
    const again = await filesIn((await exported(fresh)).zip);
    expect(again).toEqual(await filesIn(zip));
    expect(again['media/big.jpg']).toBe(content.toString('base64'));
  }
);

test('a conflict keeps both texts, and restoring twice writes nothing', async () => {
  const { phone, job } = await filled();
  await job.journal.editMoment('run', { note: 'Changed' });
  await restored(job, KEPT);
  expect(job.journal.moment('run')).toMatchObject({
    note: 'Changed',
    keptTexts: [{ field: 'note' }],
  });
  const { steps } = phone.power;
  expect((await restored(job, KEPT)).returned).toBe(0);
  expect(phone.power.steps).toBe(steps);
});

test("this device's older export does not undo its later edits", async () => {
  const { job } = await filled();
  await job.journal.editMoment('coffee', { mood: 4 });
  const { zip } = await exported(job);
  await job.journal.editMoment('coffee', { personIds: [], note: 'Tea' });
  const edited = job.journal.moment('coffee');
  await restored(job, zip);
  expect(job.journal.moment('coffee')).toEqual(edited);
});

test('a deleted moment is not exported, and returns only when asked', async () => {
  const { phone, job } = await filled();
  await job.journal.deleteMoment('hill');
  const files = await filesIn((await exported(job)).zip);
  expect(atob(files['moments.json']!)).not.toContain('hill');
  expect(await restored(job, KEPT)).toMatchObject({ deletedSince: 1 });
  expect(phone.files.files.has('media/hills.jpg')).toBe(false);
  expect(await restored(job, KEPT, true)).toEqual({
    returned: 1,
    deletedSince: 0,
    missing: 0,
  });
  expect(phone.files.files.has('media/hills.jpg')).toBe(true);
});

test('a missing file is reported, and a fuller export supplies it', async () => {
  const { phone, job } = await filled();
  phone.files.files.delete('media/hills.jpg');
  const { zip, report } = await exported(job);
  expect(report.missingFrom).toHaveLength(1);
  const fresh = await jobOn(new TestPhone('other'));
  expect((await restored(fresh, zip)).missing).toBe(1);
  expect(fresh.journal.moment('hill')?.media[0]?.awaitsFile).toBe(true);
  expect((await restored(fresh, KEPT)).missing).toBe(0);
  expect(fresh.journal.moment('hill')?.media[0]?.awaitsFile).toBe(false);
});

test('an export zipped again in a folder, with a BOM and CRLF, restores', async () => {
  const zip = new JSZip();
  for (const [name, base64] of Object.entries(await filesIn(KEPT))) {
    const bytes = Buffer.from(base64, 'base64');
    const resaved = `\ufeff${bytes.toString().replace(/\n/g, '\r\n')}`;
    zip.file(`Mi año/${name}`, name.endsWith('.json') ? resaved : bytes);
    zip.file(`__MACOSX/Mi año/${name}`, 'resource fork');
  }
  for (const compression of ['STORE', 'DEFLATE'] as const) {
    const bytes = await zip.generateAsync({ type: 'uint8array', compression });
    expect(await restored(await jobOn(new TestPhone()), bytes)).toEqual({
      returned: 5,
      deletedSince: 0,
      missing: 0,
    });
  }
});

const manifest = (from: string, to: string) => () =>
  altered((zip, json) => zip.file('moments.json', json.replace(from, to)));

test.each<[string, () => Uint8Array | Promise<Uint8Array>]>([
  ['damaged', () => KEPT.slice(0, -40)],
  [
    'damaged',
    () => {
      const inSecondFile = Buffer.from(KEPT).indexOf('media/voice.webm') + 200;
      return KEPT.map((byte, at) => (at === inSecondFile ? ~byte : byte));
    },
  ],
  ['foreign', () => new Uint8Array(500)],
  ['foreign', () => altered((zip) => zip.remove('moments.json'))],
  ['newer', manifest('"version": 1', '"version": 2')],
  ['unreadable', manifest('"media/hills.jpg"', '"../settings.jpg"')],
  ['unsafePath', () => altered((zip) => zip.file('media/../../a.jpg', 'a'))],
  ['expands', () => altered((zip) => zip.file('a', new Uint8Array(2e7)))],
])('a file is refused as %s, and nothing changes', async (cause, make) => {
  const phone = new TestPhone();
  await expect(restored(await jobOn(phone), await make())).rejects.toThrow(
    `archive.${cause}`
  );
  expect([phone.storage.values.size, phone.files.files.size]).toEqual([0, 0]);
});

test('Cancel and low space stop an export and a restore', async () => {
  const { phone, job } = await filled();
  const empty = new TestPhone('other');
  const fresh = await jobOn(empty);
  const signal = AbortSignal.abort();
  await expect(exported({ ...job, signal })).rejects.toThrow('cancelled');
  await expect(restored({ ...fresh, signal }, KEPT)).rejects.toThrow(
    'cancelled'
  );
  phone.files.free = empty.files.free = 1000;
  await expect(exported(job)).rejects.toThrow('lowSpace');
  await expect(restored(fresh, KEPT)).rejects.toThrow('lowSpace');
  expect([empty.storage.values.size, empty.files.files.size]).toEqual([0, 0]);
});
