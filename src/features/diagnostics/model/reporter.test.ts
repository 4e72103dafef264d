import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createReporter } from './reporter';

let received: Record<string, unknown>[] = [];
let status = 204;
const server = createServer(async (request, response) => {
  received.push(JSON.parse(await text(request)));
  response.writeHead(status, { connection: 'close' }).end();
});
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
beforeEach(() => {
  received = [];
  status = 204;
});

function reporterWith(diagnosticsOptIn: boolean, analyticsOptIn: boolean) {
  return createReporter({
    endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    version: '1.0.0',
    platform: 'ios',
    consent: () => ({ diagnosticsOptIn, analyticsOptIn }),
  });
}

test.each([
  [false, false, []],
  [true, false, ['crashed']],
  [false, true, ['launched']],
])('diagnostics %s and analytics %s send %j', async (crashes, usage, sent) => {
  const reporter = reporterWith(crashes, usage);
  await reporter.crash(new Error('failed'));
  await reporter.usage('launched');
  expect(received.map(({ event }) => event)).toEqual(sent);
});

test('no journal text reaches a payload, wherever an error holds it', async () => {
  const moment = {
    note: 'MARK1',
    transcript: 'MARK2',
    name: 'MARK3',
    place: 'MARK4',
  };
  const quoted = new TypeError('MARK1\n at diary.js:555:1234');
  quoted.stack = `TypeError: ${quoted.message}\n at MARK3 (address at /MARK4/main.jsbundle:1:4200)`;
  const reporter = reporterWith(true, true);
  for (const thrown of [
    quoted,
    Object.assign(new Error(JSON.stringify(moment), { cause: moment }), moment),
    moment,
    moment.note,
    null,
  ]) {
    await reporter.crash(thrown);
  }
  expect(received).toHaveLength(5);
  expect(JSON.stringify(received)).not.toContain('MARK');
  expect(received[0]).toEqual({
    format: 1,
    version: '1.0.0',
    platform: 'ios',
    event: 'crashed',
    kind: 'TypeError',
    frames: [[1, 4200]],
  });
});

test('a failing endpoint throws nothing, and a crash loop stops at ten', async () => {
  status = 500;
  const reporter = reporterWith(true, false);
  for (let count = 0; count < 12; count++) await reporter.crash(new Error());
  expect(received).toHaveLength(10);
});
