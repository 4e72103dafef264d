import type { Journal } from '@/entities/journal';
import type { MediaFiles } from '@/shared/device/media-files.types';
import { Failure } from '@/shared/lib/failure';
import { yieldToScreen } from '@/shared/lib/task-queue';

/** What an export or a restore works on, and how it is watched and stopped. */
export interface Job {
  journal: Journal;
  files: MediaFiles;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

const SLICE_MS = 50;
/** Left free so that the journal can still be saved afterwards. */
const SPARE_BYTES = 5_000_000;

export function stopIfCancelled({ signal }: Job): void {
  if (signal.aborted) throw new Failure('archive.cancelled');
}

/** Call the result after each piece of work: it reports, yields and cancels. */
export function trackProgress(
  job: Job,
  total: number
): (amount: number) => Promise<void> {
  let done = 0;
  let sliceStart = Date.now();
  return async (amount) => {
    done += amount;
    if (Date.now() - sliceStart > SLICE_MS) {
      job.onProgress(done / total);
      await yieldToScreen();
      sliceStart = Date.now();
    }
    stopIfCancelled(job);
  };
}

export async function requireSpace(job: Job, bytes: number): Promise<void> {
  const lacking = bytes + SPARE_BYTES - (await job.files.freeBytes());
  if (lacking > 0) {
    throw new Failure('archive.lowSpace', {
      megabytes: Math.ceil(lacking / 1_000_000),
    });
  }
}

export const sum = (amounts: number[]): number =>
  amounts.reduce((total, amount) => total + amount, 0);
