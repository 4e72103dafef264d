import { momentsOf, TestPhone } from '@test/test-phone';
import { drain } from './drain';

function inboxOn(phone: TestPhone, entries: object[]) {
  const stored = new Map(
    entries.map((entry, index) => [
      `${index}.json`,
      JSON.stringify({
        format: 1,
        id: `e${index}`,
        createdAt: '2027-01-03T23:30:00.000-08:00',
        text: 'a walk',
        ...entry,
      }),
    ])
  );
  return {
    stored,
    list: async () => [...stored.keys()],
    read: async (name: string) => stored.get(name)!,
    async remove(name: string) {
      phone.power.step();
      stored.delete(name);
    },
  };
}

test('100 entries give 100 moments in their own weeks, wherever the drain dies', async () => {
  const entries = Array.from({ length: 100 }, (_, index) => ({
    createdAt: `2026-03-${['01', '08', '15', '22'][index % 4]}T23:30:00.000-08:00`,
  }));
  let step = 0;
  for (let died = true; died; step++) {
    const phone = new TestPhone();
    const inbox = inboxOn(phone, entries);
    const first = await phone.start();
    phone.power.killAfter(step);
    died = (await drain(inbox, first)).failures.length > 0;
    await drain(inbox, await phone.open());
    const { weeks } = (await phone.start()).store.getState();
    expect(
      Object.fromEntries([...weeks].map(([key, week]) => [key, week.length]))
    ).toEqual({
      '2026-W09': 25,
      '2026-W10': 25,
      '2026-W11': 25,
      '2026-W12': 25,
    });
    expect(inbox.stored.size).toBe(0);
  }
  expect(step).toBeGreaterThan(200);
});

test('text arrives exactly, with certain names tagged and questions kept', async () => {
  const phone = new TestPhone();
  const journal = await phone.start();
  const ana = await journal.savePerson({
    name: 'Ana',
    nicknames: [],
    isPartner: false,
  });
  const text = 'café & 50% #1 🎉 with Ana';
  await drain(
    inboxOn(phone, [
      { text, marker: 'best', mood: 5 },
      { text: 'Lunch with Luis' },
    ]),
    journal
  );
  expect(journal.moment('e0-0000')).toMatchObject({
    note: text,
    personIds: [ana],
    marker: 'best',
    mood: 5,
    awaitsReview: false,
  });
  expect(journal.moment('e1-0000')).toMatchObject({
    personIds: [],
    awaitsReview: true,
  });
});

test('a replay does not revive a deleted moment', async () => {
  const phone = new TestPhone();
  const journal = await phone.start();
  await drain(inboxOn(phone, [{}]), journal);
  await journal.deleteMoment('e0-0000');
  await drain(inboxOn(phone, [{}]), await phone.open());
  expect(momentsOf(await phone.start())).toEqual([]);
});

test('long text becomes consecutive moments, past an unreadable entry', async () => {
  const phone = new TestPhone();
  const journal = await phone.start();
  const text = Array.from(
    { length: 600 },
    (_, index) => `we walked ${index} km.`
  ).join(' ');
  const inbox = inboxOn(phone, [{ format: 2 }, { text }]);
  expect(await drain(inbox, journal)).toEqual({
    unreadable: ['0.json'],
    failures: [],
  });
  const notes = momentsOf(journal)
    .map(({ note }) => note)
    .reverse();
  expect(notes.map((note) => note.slice(-3))).toEqual(['km.', 'km.', 'km.']);
  expect(notes.join(' ')).toBe(text);
  expect([...inbox.stored.keys()]).toEqual(['0.json']);
});
