import fc from 'fast-check';
import { aMoment, aPerson } from '@test/records';
import { newestFirst } from './moment';
import { momentsWith, oftenWith, standings } from './people-stats';
import type { Moment } from './schemas';
import { untaggedMoments } from './untagged';
import { weekKeyOf } from './week';

const weekOf = (moment: Moment) => weekKeyOf(moment.createdAt, 'mon');
const inWeeks = (moments: Moment[]) =>
  new Map(
    moments
      .map(weekOf)
      .map((key) => [
        key,
        moments.filter((each) => weekOf(each) === key).sort(newestFirst),
      ])
  );

test('the figures agree with a naive recount', () => {
  const ids = ['a', 'b', 'c', 'd', 'e'];
  const people = ids.map((id) => aPerson({ id, name: id })).reverse();
  const tags = fc.tuple(fc.nat(40), fc.subarray([...ids, 'deleted']));
  fc.assert(
    fc.property(fc.array(tags), (rows) => {
      const moments = rows.map(([day, personIds], i) =>
        aMoment({
          id: `m${i}`,
          personIds,
          createdAt: new Date(Date.UTC(2026, 11, 10 + day)).toISOString(),
        })
      );
      const weeks = inWeeks(moments);
      const own = (id: string) =>
        moments.filter((m) => m.personIds.includes(id));
      const expected = ids.map((id) => ({
        person: { id },
        weeks: new Set(own(id).map(weekOf)).size,
        moments: own(id).length,
        lastSeen:
          own(id)
            .map((m) => m.createdAt)
            .sort()
            .pop() ?? null,
      }));
      expect(standings(weeks, people)).toMatchObject(
        expected.sort((a, b) => b.weeks - a.weeks)
      );
      const shared = (id: string) =>
        own(id).filter((m) => own('a').includes(m)).length;
      expect(
        oftenWith(momentsWith(weeks, 'a'), 'a', people).map(({ id }) => id)
      ).toEqual(
        ids
          .slice(1)
          .filter(shared)
          .sort((a, b) => shared(b) - shared(a))
          .slice(0, 3)
      );
    })
  );
});

test('untagged moments leave out the dismissed and a settled namesake', () => {
  const ruiz = aPerson({
    id: 'r',
    name: 'Ana Ruiz',
    nicknames: ['Sol', 'Toña'],
  });
  const people = [ruiz, aPerson({ id: 's', name: 'Ana Soto' })];
  const weeks = inWeeks([
    aMoment({ id: '1', note: 'ana ruiz called' }),
    aMoment({ id: '2', transcript: 'vino TOÑA' }),
    aMoment({ id: '3', note: 'salió el sol' }),
    aMoment({ id: '4', note: 'tea with Ana' }),
    aMoment({ id: '5', note: 'tea with Ana', personIds: ['s'] }),
    aMoment({ id: '6', note: 'Ana Ruiz', dismissedPersonIds: ['r'] }),
  ]);
  expect(untaggedMoments(weeks, ruiz, people)).toMatchObject({
    likely: [{ id: '2' }, { id: '1' }],
    unsure: [{ id: '4' }, { id: '3' }],
  });
});
