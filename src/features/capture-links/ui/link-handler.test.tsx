import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { linkKey, loadLinkKey } from '@/shared/device/link-key';
import { useCurtain } from '@/shared/lib/curtain';
import { takeAutoStart } from '@/shared/lib/navigation';
import { LinkHandler, receiveSystemLink } from '..';

jest.mock('@/shared/device/lifecycle', () => ({
  whenInForeground: async () => {},
}));
jest.mock('@/shared/device/ids', () => ({
  newId: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('@/shared/device/storage', () => ({
  storage: new (jest.requireActual('@test/memory-storage').MemoryStorage)(),
}));
jest.mock('@/shared/device/system-shortcuts', () =>
  jest.requireActual('@/shared/device/system-shortcuts.web')
);

const Blank = () => null;
async function start() {
  renderRouter({
    _layout: () => (
      <>
        <Stack />
        <LinkHandler />
      </>
    ),
    index: Blank,
    'capture/text': Blank,
    'capture/voice': Blank,
  });
  await act(async () => {});
}
const open = (path: string) =>
  act(
    async () =>
      void receiveSystemLink({
        path: `weeklyjournal://${path}`,
        initial: false,
      })
  );
const back = () => act(async () => router.back());

test('a cold link fills in its text once, and Back leads to This Week', async () => {
  const text = 'café & 50% #1 🎉 with Ana';
  const path = `weeklyjournal://capture/text?text=${encodeURIComponent(text)}`;
  expect(receiveSystemLink({ path, initial: true })).toBe('/');
  await start();
  expect(screen).toHaveSearchParams({ text });
  await back();
  expect(screen).toHavePathname('/');
});

test('a link waits for the lock, and a bare one starts no microphone', async () => {
  await start();
  act(() => useCurtain.setState({ closed: true }));
  await open('capture/voice?key=guess');
  expect(screen).toHavePathname('/');
  await act(async () => useCurtain.setState({ closed: false }));
  expect(screen).toHavePathname('/capture/voice');
  expect(takeAutoStart('voice')).toBe(false);
});

test("a widget's link starts the microphone, but not when it is replayed", async () => {
  await loadLinkKey();
  const link = `capture/voice?key=${linkKey.getState()}`;
  await start();
  await open(link);
  expect(takeAutoStart('voice')).toBe(true);
  await back();
  await open(link);
  expect(screen).toHavePathname('/capture/voice');
  expect(takeAutoStart('voice')).toBe(false);
});

test('text waits for the note that is being written', async () => {
  await start();
  await open('capture/text?text=first');
  await open('capture/text?text=second');
  expect(screen).toHaveSearchParams({ text: 'first' });
  await back();
  expect(screen).toHaveSearchParams({ text: 'second' });
});
