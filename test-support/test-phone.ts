import { Journal } from '@/entities/journal/model/journal';
import type { WeekStart } from '@/entities/journal/lib/week';
import { MemoryFiles } from './memory-files';
import { MemoryStorage, Power } from './memory-storage';

/** A device whose disk outlives its journal, so that it can be restarted. */
export class TestPhone {
  readonly power = new Power();
  readonly storage = new MemoryStorage(this.power);
  readonly files = new MemoryFiles(this.power);
  now = Date.parse('2027-01-06T12:00:00Z');
  weekStart: WeekStart = 'mon';
  private ids = 0;

  constructor(readonly deviceId = 'phone') {}

  readonly newId = () => `${this.deviceId}-${++this.ids}`;

  /** A new process that has read only this week. */
  async open() {
    this.power.restore();
    const journal = new Journal({
      storage: this.storage,
      files: this.files,
      newId: this.newId,
      now: () => this.now,
    });
    await journal.open(this);
    return journal;
  }

  /** A new process that has read everything. */
  async start() {
    const journal = await this.open();
    await journal.loadAll();
    return journal;
  }
}

export function momentsOf(journal: Journal) {
  return [...journal.store.getState().weeks.values()].flat();
}
