import type { KeyValueStorage } from '@/shared/device/storage.types';

/** Counts the steps that change a disk, and cuts the power at a chosen one. */
export class Power {
  steps = 0;
  private failsFrom = Infinity;
  private failsUntil = Infinity;

  /** Lets `steps` more succeed; every later one fails until `restore`. */
  killAfter(steps: number) {
    this.failsFrom = this.steps + steps;
    this.failsUntil = Infinity;
  }

  /** Lets `steps` more succeed, fails one, and carries on. */
  failOnceAfter(steps: number) {
    this.failsFrom = this.steps + steps;
    this.failsUntil = this.failsFrom + 1;
  }

  restore() {
    this.failsFrom = Infinity;
  }

  step() {
    const step = this.steps++;
    if (step >= this.failsFrom && step < this.failsUntil) {
      throw new Error('ENOSPC: no space left on device');
    }
  }
}

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  constructor(readonly power = new Power()) {}

  async keys() {
    return [...this.values.keys()];
  }

  async get(key: string) {
    return this.values.get(key) ?? null;
  }

  async set(key: string, json: string) {
    this.power.step();
    this.values.set(key, json);
  }

  async remove(key: string) {
    this.power.step();
    this.values.delete(key);
  }
}
