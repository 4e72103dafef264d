import { cutIndex } from './text';

test.each([
  ['One two. Three four five', 14, 'One two.'],
  ['One two three', 9, 'One two'],
  ['👨‍👩‍👧👨‍👩‍👧', 7, '👨‍👩‍👧'],
  ['🇪🇸🇲🇽', 3, '🇪🇸'],
  ['🎉🎉', 2, '🎉🎉'],
])('%s is cut within %i characters as %s', (text, max, expected) => {
  expect(text.slice(0, cutIndex(text, max))).toBe(expected);
});
