import fc from 'fast-check';
import type { Journal } from '@/entities/journal';
import { entryKey } from '@/entities/journal/lib/entry';
import { MemoryTransport } from '@/shared/api/memory-transport';
import { aMedia } from '@test/records';
import { TestPhone } from '@test/test-phone';
import { toDocument } from './documents';
import { SyncEngine } from './engine';

const WEEK = '2027-W01';
const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 200);

async function device(id: string, skew: number, transport: MemoryTransport) {
  const phone = new TestPhone(id);
  phone.now += skew;
  const self = {
    phone,
    journal: await phone.start(),
    sync: () =>
      new SyncEngine({
        journal: self.journal,
        storage: phone.storage,
        files: phone.files,
        transport,
        address: 'memory',
      }).run(),
  };
  return self;
}

const contents = (journal: Journal) =>
  Object.fromEntries(
    journal.entries().map((entry) => [entryKey(entry), toDocument(entry).body])
  );

const step = fc.record({
  who: fc.nat(2),
  act: fc.constantFrom(
    'story',
    'note',
    'mark',
    'photo',
    'sync',
    'sync',
    'offline',
    'lostAck',
    'crash',
    'editInSync',
    'wipe'
  ),
  at: fc.nat(6),
});

test('three devices converge and lose no text or photo', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      async (steps) => {
        const server = new MemoryTransport();
        const devices = [
          await device('a', 0, server),
          await device('b', 0, server),
          await device('c', -3_600_000, server),
        ];
        await devices[0]!.journal.addMoment({ id: 'm', note: 'start' });
        for (const each of devices) await each.sync();
        const words: string[] = [];
        const photos: string[] = [];
        const word = () => words[words.push(`<${words.length}>`) - 1]!;

        for (const { who, act, at } of steps) {
          const one = devices[who]!;
          const { journal, phone } = one;
          const write = () =>
            journal.editStory(WEEK, (story) => ({
              ...story,
              state: 'draft',
              text: story.text + word(),
            }));
          phone.now += at * 1000;
          if (act === 'story') await write();
          else if (act === 'note')
            await journal.editMoment('m', ({ note }) => ({
              note: note + word(),
            }));
          else if (act === 'mark')
            await journal.editMoment('m', {
              marker: at % 2 ? 'best' : 'hardest',
            });
          else if (act === 'wipe') server.wipe();
          else if (act === 'photo') {
            if (photos.length === 10) continue;
            const item = aMedia({ id: phone.newId(), momentId: 'm' });
            photos.push(item.localPath);
            phone.files.files.set(item.localPath, Uint8Array.of(photos.length));
            await journal.editMoment('m', ({ media }) => ({
              media: [...media, item],
            }));
          } else {
            let calls = 0;
            server.fault = async () => {
              if (calls++ !== at) return null;
              if (act === 'editInSync') await write();
              return act === 'offline'
                ? 'fail'
                : act === 'lostAck'
                  ? 'timeout'
                  : null;
            };
            if (act === 'crash') phone.power.killAfter(at);
            await one
              .sync()
              .catch((error) =>
                expect(String(error)).toMatch(/Unreachable|Timed out|ENOSPC/)
              );
            if (act === 'crash') one.journal = await phone.start();
            server.fault = async () => null;
          }
        }

        for (const each of [...devices, ...devices, ...devices])
          await each.sync();
        const first = contents(devices[0]!.journal);
        expect(
          words.filter((each) => !JSON.stringify(first).includes(each))
        ).toEqual([]);
        for (const { journal, phone } of devices) {
          expect(contents(journal)).toEqual(first);
          expect(journal.entries().filter(({ unsent }) => unsent)).toEqual([]);
          expect(
            photos.map((path) => phone.files.files.get(path)?.[0])
          ).toEqual(photos.map((_, index) => index + 1));
        }
      }
    ),
    { numRuns: SCHEDULES, endOnFailure: true }
  );
}, 1_800_000);

test('a deletion reaches the other phone and the files, past a bad record', async () => {
  const server = new MemoryTransport();
  await server.push([
    { id: 'moment:bad', body: { format: 1, kind: 'moment', record: {} } },
  ]);
  const [a, b] = [await device('a', 0, server), await device('b', 0, server)];
  a.phone.files.files.set('media/p.jpg', Uint8Array.of(1));
  await a.journal.addMoment({
    id: 'm',
    media: [aMedia({ id: 'p', momentId: 'm' })],
  });
  for (const each of [a, b]) await each.sync();
  expect(await b.phone.files.list()).toEqual(['media/p.jpg']);
  await a.journal.deleteMoment('m');
  for (const each of [a, b]) await each.sync();
  expect(b.journal.moment('m')).toBeUndefined();
  expect(await b.phone.files.list()).toEqual([]);
  expect(await server.getMedia('p')).toBeNull();
});
