import { z } from 'zod';
import type { SettingsStore } from '@/entities/settings';
import { settingsSchema } from '@/entities/settings/lib/schema';
import type { SyncTransport } from '@/shared/api/sync-transport';

const ID = 'setting:weekStart';
const choiceSchema = settingsSchema.pick({
  weekStart: true,
  weekStartChosenAt: true,
});
type Choice = z.infer<typeof choiceSchema>;

const isNewer = (a: Choice, b: Choice): boolean =>
  (a.weekStartChosenAt ?? '') > (b.weekStartChosenAt ?? '');

/** The latest choice wins, and a phone's default yields to the database. */
export async function syncWeekStart(
  settings: SettingsStore,
  transport: SyncTransport
): Promise<void> {
  const [stored] = await transport.get([ID]);
  const remote = choiceSchema.safeParse(stored?.body).data;
  const local = choiceSchema.parse(settings.store.getState());
  if (!remote || isNewer(local, remote)) {
    await transport.push([{ id: ID, rev: stored?.rev, body: local }]);
  } else if (remote.weekStart !== local.weekStart || isNewer(remote, local)) {
    await settings.update((current) =>
      isNewer(current, remote) ? {} : remote
    );
  }
}
