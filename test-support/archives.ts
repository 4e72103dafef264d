import { exportJournal } from '@/features/journal-archive/lib/export-journal';
import type { Job } from '@/features/journal-archive/lib/job';
import { openArchive } from '@/features/journal-archive/lib/open-archive';
import { restoreJournal } from '@/features/journal-archive/lib/restore-journal';
import { openBytes } from './memory-files';
import type { TestPhone } from './test-phone';

export async function jobOn(phone: TestPhone) {
  return {
    journal: await phone.start(),
    files: phone.files,
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };
}

export async function exported(job: Job) {
  const chunks: Uint8Array[] = [];
  const report = await exportJournal(job, '1.0.0', async (chunk) => {
    chunks.push(chunk);
  });
  return { report, zip: new Uint8Array(Buffer.concat(chunks)) };
}

export async function restored(job: Job, zip: Uint8Array, undelete = false) {
  const archive = await openArchive(job, openBytes(zip));
  return restoreJournal(job, archive, { undelete });
}
