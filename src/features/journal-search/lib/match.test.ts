import { excerptOf, parseQuery } from './match';

test.each([
  ['video', '¡Qué vídeo!', 'vídeo'],
  ['video', '¡Qué vídeo!'.normalize('NFD'), 'vídeo'.normalize('NFD')],
  ['CAFÉ', 'un cafe\u0301 solo', 'cafe\u0301'],
  ['¿cuándo', 'no sé cuando', 'cuando'],
  ['(', 'a(b', '('],
  ['.*', 'anything', ''],
  ['nino', 'el niño', 'niño'],
  ['each', 'the beach', ''],
  ['each', 'beach, Each day', 'Each'],
  [' bea sand', 'the beach', 'bea'],
  ["o'b", 'with O’Brien', 'O’B'],
  ['🎉', 'yes🎉', '🎉'],
  ['東京', '今日は東京へ', '東京'],
  ['a'.repeat(41), 'a'.repeat(41), ''],
])('"%s" in "%s" highlights "%s"', (typed, text, match) => {
  const parts = excerptOf(text, parseQuery(typed).needle);
  expect(parts[1]).toBe(match);
  expect(parts.join('')).toBe(text);
});
