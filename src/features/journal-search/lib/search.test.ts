import { aMoment, aPerson } from '@test/records';
import { blankStory } from '@/entities/journal/lib/story-state';
import { searchJournal } from './search';

const view = {
  people: new Map([
    ['e', aPerson({ id: 'e', name: 'Enrique', nicknames: ['Tito'] })],
  ]),
  stories: new Map([
    ['2027-W01', { ...blankStory('2027-W01'), text: 'Tired' }],
  ]),
  weeks: new Map([
    [
      '2026-W53',
      [
        aMoment({
          id: 'old',
          createdAt: '2027-01-01T10:00:00Z',
          personIds: ['gone', 'e'],
        }),
      ],
    ],
    [
      '2027-W01',
      [
        aMoment({
          id: 'new',
          kind: 'photo',
          note: 'Tiles',
          transcript: 'time',
          place: { lat: 0, lon: 0, label: 'Tívoli' },
        }),
      ],
    ],
  ]),
};

test('names every matching field, newest first, however often it is asked', () => {
  for (const { moments, people, stories } of [
    searchJournal(view, 'ti'),
    searchJournal(view, 'ti'),
  ]) {
    expect(
      moments.map(({ moment, hits }) => [
        moment.id,
        ...hits.map(({ field }) => field),
      ])
    ).toEqual([
      ['new', 'caption', 'transcript', 'place'],
      ['old', 'person'],
    ]);
    expect(people).toMatchObject([{ hits: [{ field: 'nickname' }] }]);
    expect(stories).toHaveLength(1);
  }
});
