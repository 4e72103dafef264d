import table from '../../../../fixtures/mentions.json';
import { findMentions } from './mentions';

test.each(table.cases)('$text', ({ text, ...expected }) => {
  const none = { certain: [], doubtful: [], ambiguous: [], unknown: [] };
  for (const typed of [text, text.normalize('NFD')]) {
    expect(findMentions(typed, table.people)).toEqual({ ...none, ...expected });
  }
});
