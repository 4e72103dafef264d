import { connectionForm } from './connection';

test.each([
  [' HTTPS://Example.COM/journal/ ', 'https://example.com/journal'],
  ['me:p%40ss@example.com:6984/journal', 'https://example.com:6984/journal'],
  ['localhost:5984/journal', 'http://localhost:5984/journal'],
  ['http://example.com/journal', 'needsHttps'],
  ['https://example.com/', 'needsDatabase'],
  ['my journal', 'badAddress'],
])('%s gives %s', (address, expected) => {
  const { data, error } = connectionForm.safeParse({
    address,
    user: 'me',
    password: 'x',
  });
  expect(data?.address ?? error?.issues[0]?.message).toBe(expected);
});
