import { TestPhone } from '@test/test-phone';
import { settleKeptText } from './kept-texts';

test('restoring keeps the replaced text until it is discarded', async () => {
  const journal = await new TestPhone().start();
  const owner = { kind: 'moment', id: 'm' } as const;
  const kept = {
    field: 'note',
    text: 'lost',
    updatedAt: '2027-01-05T10:00:00Z',
  } as const;
  await journal.addMoment({ id: 'm', note: 'won', keptTexts: [kept] });
  await settleKeptText(journal, owner, kept, 'restore');
  expect(journal.moment('m')).toMatchObject({
    note: 'lost',
    keptTexts: [{ text: 'won' }],
  });
  await settleKeptText(journal, owner, { ...kept, text: 'won' }, 'discard');
  expect(journal.moment('m')).toMatchObject({ note: 'lost', keptTexts: [] });
});
