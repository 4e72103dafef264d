import { settings } from '@/entities/settings';
import { biometrics } from '@/shared/device/biometrics';
import { onBackground, onForeground } from '@/shared/device/lifecycle';
import { setScreenCover } from '@/shared/device/screen-cover';
import { useCurtain } from '@/shared/lib/curtain';
import { i18next } from '@/shared/lib/i18n';
import { createLock } from './lock';

function isEnabled(): boolean {
  return settings.store.getState().lockEnabled;
}

export const lock = createLock({
  isEnabled,
  async saveEnabled(lockEnabled) {
    await settings.update({ lockEnabled });
    await setScreenCover(lockEnabled);
  },
  enrol: () => biometrics.enrol(i18next.t('lock.prompt')),
  verify: () => biometrics.verify(i18next.t('lock.prompt')),
  now: () => ({ wall: Date.now(), steady: performance.now() }),
  setCurtain(closed) {
    if (useCurtain.getState().closed !== closed)
      useCurtain.setState({ closed });
  },
});

let armed = false;

/** Call once the settings are loaded, before anything is drawn. */
export function armLock(): void {
  if (armed) return;
  armed = true;
  onBackground(lock.leave);
  onForeground(() => void lock.comeBack());
  if (isEnabled()) void setScreenCover(true);
  void lock.arm();
}
