import table from '../../../../fixtures/mentions.json';
import { findMentions } from './mentions';

test.each(table.cases)('$text', ({ text, ...expected }) => {
  const none = { certain: [], doubtful: [], ambiguous: [], unknown: [] };
  for (const typed of [text, text.normalize('NFD')]) {
    expect(findMentions(typed, table.people)).toEqual({ ...none, ...expected });
  }
});

test.each([
  ['The Smiths', 'the dog barked', [], []],
  ['The Smiths', 'tea with the Smiths', ['p'], []],
  ['Rose', 'a pint at the Rose', [], ['p']],
  ['Don', 'cena con Don Pedro', [], ['p']],
  ['Jean', 'tea with Jean-Paul', [], ['p']],
  ['Ella Ruiz', 'ella no vino', [], ['p']],
  ['Ella Ruiz', 'tea with Ella', ['p'], []],
  ['Marta', 'marta called', ['p'], []],
])('%s in "%s"', (name, text, certain, doubtful) => {
  const person = { id: 'p', name, nicknames: [], isPartner: false };
  expect(findMentions(text, [person])).toMatchObject({ certain, doubtful });
});
