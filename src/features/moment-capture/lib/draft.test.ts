import fc from 'fast-check';
import { aMedia, aMoment, aPerson } from '@test/records';
import { blankDraft, withDraft, type Draft } from './draft';

const marta = aPerson({ id: 'marta', name: 'Marta' });

test('no sequence of other edits changes the tags', () => {
  const edit = fc.record({
    fields: fc.record(
      {
        note: fc.string(),
        transcript: fc.string(),
        marker: fc.constantFrom('none', 'best'),
        mood: fc.constantFrom(null, 4),
      },
      { requiredKeys: [] }
    ),
    addedMedia: fc.array(
      fc.uuid().map((id) => aMedia({ id, momentId: 'm' })),
      { maxLength: 2 }
    ),
  });
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const last = edits.reduce(
        (moment, each) =>
          withDraft(
            moment,
            { ...blankDraft('m', true), ...(each as Partial<Draft>) },
            [marta]
          ),
        aMoment({ id: 'm', note: 'with Marta', personIds: ['marta', 'gone'] })
      );
      expect(last.personIds).toEqual(['marta', 'gone']);
    })
  );
});

test('a person who was unticked is not tagged again', () => {
  const blank = blankDraft('m', true);
  const first = withDraft(
    aMoment({ id: 'm' }),
    { ...blank, fields: { note: 'with Marta' }, people: { marta: false } },
    [marta]
  );
  const second = withDraft(
    first,
    { ...blank, fields: { note: 'Lunch with Marta' } },
    [marta]
  );
  expect(second.personIds).toEqual([]);
});
