import type { Verdict } from '@/shared/device/biometrics.types';
import { createLock } from './lock';

async function opened(enabled = true) {
  const phone = { enabled, closed: false, wall: 0, steady: 0 };
  const check = jest.fn<Promise<Verdict>, []>().mockResolvedValue('passed');
  const lock = createLock({
    isEnabled: () => phone.enabled,
    saveEnabled: async (value) => void (phone.enabled = value),
    enrol: check,
    verify: check,
    now: () => ({ wall: phone.wall, steady: phone.steady }),
    setCurtain: (closed) => void (phone.closed = closed),
  });
  await lock.arm();
  check.mockClear().mockResolvedValue('refused');
  function goAway(wall: number, steady = wall) {
    lock.leave();
    Object.assign(phone, { wall, steady });
    return lock.comeBack();
  }
  return { phone, check, lock, goAway };
}

test.each([
  ['59.9 s', 59_900, 59_900, false],
  ['60 s', 60_000, 60_000, true],
  ['an hour asleep', 3_600_000, 5_000, true],
  ['the clock set back', -3_600_000, 5_000, true],
  ['the clock set to just after leaving', 10_000, 90_000, true],
])('away for %s', async (_, wall, steady, locks) => {
  const { phone, check, goAway } = await opened();
  await goAway(wall, steady);
  expect(phone.closed).toBe(locks);
  expect(check).toHaveBeenCalledTimes(locks ? 1 : 0);
});

test('leaving hides the journal at once, only with the lock on', async () => {
  for (const enabled of [true, false]) {
    const { phone, lock } = await opened(enabled);
    lock.leave();
    expect(phone.closed).toBe(enabled);
  }
});

test('a short trip or a failing prompt does not open a locked journal', async () => {
  const { phone, check, goAway } = await opened();
  await goAway(90_000);
  check.mockRejectedValue(new Error('no sensor'));
  await goAway(91_000);
  expect(phone.closed).toBe(true);
});

test.each(['passed', 'refused'] as const)(
  'a slow passcode screen that ends as %s asks only once',
  async (verdict) => {
    const { phone, check, lock, goAway } = await opened();
    check.mockImplementation(async () => {
      lock.leave();
      Object.assign(phone, { wall: 200_000, steady: 200_000 });
      return verdict;
    });
    await goAway(90_000);
    await lock.comeBack();
    expect(check).toHaveBeenCalledTimes(1);
    expect(phone.closed).toBe(verdict === 'refused');
  }
);

test.each([true, false])('a refusal leaves the setting %s', async (enabled) => {
  const { phone, lock } = await opened(enabled);
  await expect(lock.setEnabled(!enabled)).rejects.toThrow('lock.unchanged');
  expect(phone.enabled).toBe(enabled);
});

test('without a passcode the lock can be turned off, but not on', async () => {
  const { phone, check, lock, goAway } = await opened();
  check.mockResolvedValue('unprotected');
  await goAway(90_000);
  expect(phone.closed).toBe(true);
  await lock.setEnabled(false);
  expect(phone).toMatchObject({ closed: false, enabled: false });
  await expect(lock.setEnabled(true)).rejects.toThrow('lock.needsPasscode');
});
