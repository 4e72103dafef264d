import { withText } from '@/entities/journal/lib/story-state';
import { TestPhone } from '@test/test-phone';
import { StoryWriter } from './story-writer';

const WEEK = '2027-W01';

async function open() {
  const journal = await new TestPhone().start();
  const writer = new StoryWriter(journal, WEEK);
  writer.follow();
  return {
    writer,
    stored: () => journal.store.getState().stories.get(WEEK),
    arrive: (text: string) =>
      journal.editStory(WEEK, (story) => withText(story, text)),
  };
}

afterEach(() => jest.useRealTimers());

test('opening changes nothing, and continuous typing is saved every 2 s', async () => {
  const { writer, stored } = await open();
  await writer.save();
  expect(stored()).toBeUndefined();
  jest.useFakeTimers();
  for (const text of ['a', 'ab', 'abc']) {
    writer.type(text);
    await jest.advanceTimersByTimeAsync(700);
  }
  expect(stored()).toMatchObject({ text: 'abc', state: 'draft' });
});

test('a written story stays written, clears to empty, and undoes', async () => {
  const { writer, stored } = await open();
  writer.type('Rain');
  await writer.finish();
  writer.type('Rain!');
  writer.type('');
  await writer.save();
  expect(stored()?.state).toBe('empty');
  writer.undo();
  await writer.save();
  expect(stored()).toMatchObject({ text: 'Rain!', state: 'written' });
});

test('text past the limit is kept, and Done says how much must go', async () => {
  const { writer, stored } = await open();
  writer.type('x'.repeat(3012));
  await expect(writer.finish()).rejects.toMatchObject({
    values: { count: 12 },
  });
  await writer.save();
  expect(stored()?.text).toHaveLength(3012);
});

test('arriving text shows when idle, and is kept aside during typing', async () => {
  const { writer, stored, arrive } = await open();
  await arrive('First');
  expect(writer.store.getState().typed).toBe('First');
  writer.type('Mine');
  await arrive('Theirs');
  expect(writer.store.getState().typed).toBe('Mine');
  await writer.save();
  expect(stored()).toMatchObject({
    text: 'Mine',
    keptTexts: [{ text: 'Theirs' }],
  });
});
