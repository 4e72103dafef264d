import fc from 'fast-check';
import { createSettingsStore } from '@/entities/settings/model/settings-store';
import { MemoryStorage } from '@test/memory-storage';
import { requestSync, settleAtLaunch } from './timing';

test('sync changes only at a launch, and a failed write keeps the wish', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('on', 'off', 'launch', 'crash')),
      async (events) => {
        const storage = new MemoryStorage();
        const open = async () => {
          const store = createSettingsStore(storage);
          await store.load(() => ({ deviceId: 'a', weekStart: 'mon' }));
          return store;
        };
        let [enabled, wanted] = [false, false];
        for (const event of events) {
          const settings = await open();
          if (event === 'on' || event === 'off') {
            wanted = event === 'on';
            await requestSync(settings, wanted);
          } else {
            if (event === 'crash') storage.power.killAfter(0);
            else enabled = wanted;
            expect(await settleAtLaunch(settings)).toBe(enabled && wanted);
            storage.power.restore();
          }
          expect((await open()).store.getState()).toMatchObject({
            syncEnabled: enabled,
            syncPending: wanted === enabled ? null : wanted,
          });
        }
      }
    )
  ));
