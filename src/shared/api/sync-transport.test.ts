import { startCouchDb, type CouchDb } from '../../../scripts/lib/couchdb';
import { createCouchTransport } from './couch-transport';
import { MemoryTransport } from './memory-transport';

let couch: CouchDb;
beforeAll(async () => {
  couch = await startCouchDb();
  await couch.createDatabase('journal', 'me', 'secret');
  await couch.createDatabase('theirs', 'other', 'secret');
}, 600_000);
afterAll(() => couch.stop(), 60_000);
jest.setTimeout(60_000);

const connect = (database = 'journal', password = 'secret') =>
  createCouchTransport({
    address: `${couch.origin}/${database}`,
    user: 'me',
    password,
  });

describe.each([
  ['memory', () => new MemoryTransport()],
  ['CouchDB', () => connect()],
])('%s', (_name, open) => {
  test('only the holder of the latest revision can write', async () => {
    const transport = open();
    const { saved } = await transport.push([{ id: 'story:a', body: 'one' }]);
    const { cursor } = await transport.pull(null);
    expect(
      (await transport.push([{ id: 'story:a', body: 'blind' }])).conflicts
    ).toEqual(['story:a']);
    expect((await transport.pull(cursor)).documents).toEqual([]);
    await transport.push([
      { id: 'story:a', rev: saved.get('story:a'), body: 'two' },
    ]);
    expect((await transport.pull(cursor)).documents).toMatchObject([
      { body: 'two' },
    ]);
    expect(await transport.get(['story:a', 'story:none'])).toMatchObject([
      { body: 'two' },
    ]);
  });

  test('marks and media are kept, and media can come back', async () => {
    const transport = open();
    expect(await transport.readMark('phone')).toBe(0);
    for (const mark of [1, 2]) await transport.writeMark('phone', mark);
    expect(await transport.readMark('phone')).toBe(2);
    const bytes = Uint8Array.of(0, 255, 7);
    for (let round = 0; round < 2; round += 1) {
      expect(await transport.putMedia('p', bytes)).toBe('synced');
      expect(await transport.putMedia('p', bytes)).toBe('synced');
      expect(await transport.getMedia('p')).toEqual(bytes);
      await transport.deleteMedia('p');
      expect(await transport.getMedia('p')).toBeNull();
    }
  });
});

test('a record too large for CouchDB, or half an emoji, blocks no other', async () => {
  const { saved } = await connect().push([
    { id: 'huge', body: 'x'.repeat(8_100_000) },
    { id: 'half', body: '\uD83C' },
  ]);
  expect([...saved.keys()]).toEqual(['half']);
});

test.each([
  ['journal', 'wrong', 'password'],
  ['theirs', 'secret', 'access'],
  ['none', 'secret', 'database'],
])('%s with %s is refused as %s', (database, password, reason) =>
  expect(connect(database, password).readMark('phone')).rejects.toMatchObject({
    reason,
  })
);
