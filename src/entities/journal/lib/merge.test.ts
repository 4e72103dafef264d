import { aMedia, aMoment } from '@test/records';
import { mergeRecords } from './merge';

const at = (second: number) => `2027-01-05T10:00:0${second}.000Z`;
const base = aMoment({
  id: 'm',
  note: 'first',
  personIds: ['ana'],
  updatedAt: at(0),
});

test('edits to different fields both survive', () => {
  const media = [aMedia({ id: 'photo', momentId: 'm' })];
  const local = { ...base, marker: 'best' as const, updatedAt: at(2) };
  const remote = { ...base, media, personIds: ['sam'], updatedAt: at(1) };
  expect(mergeRecords('moment', local, remote, base)).toEqual({
    ...local,
    media,
    personIds: ['sam'],
  });
});

test.each([base, undefined])('the losing note is kept, once', (shared) => {
  const local = { ...base, note: 'mine', updatedAt: at(1) };
  const remote = { ...base, note: 'theirs', updatedAt: at(2) };
  const merged = mergeRecords('moment', local, remote, shared);
  expect(merged.note).toBe('theirs');
  expect(merged.keptTexts).toEqual([
    { field: 'note', text: 'mine', updatedAt: at(1) },
  ]);
  expect(mergeRecords('moment', merged, remote, shared)).toEqual(merged);
  expect(mergeRecords('moment', remote, local, shared)).toEqual(merged);
});

test('a deletion takes only words that it had seen', () => {
  const gone = aMoment({ id: 'm', deleted: true, updatedAt: at(2) });
  const edited = { ...base, note: 'unseen', updatedAt: at(1) };
  expect(mergeRecords('moment', edited, gone, base).note).toBe('unseen');
  expect(mergeRecords('moment', base, gone, base).deleted).toBe(true);
});
