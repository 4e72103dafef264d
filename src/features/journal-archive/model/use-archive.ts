import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { journal } from '@/entities/journal';
import { dayOf, localTimestamp } from '@/entities/journal/lib/week';
import { archiveFiles } from '@/shared/device/archive-files';
import { mediaFiles } from '@/shared/device/media-files';
import type { OpenFile } from '@/shared/device/media-files.types';
import { useCurtainClosed } from '@/shared/lib/curtain';
import { useAction } from '@/shared/lib/use-action';
import { exportJournal, type ExportReport } from '../lib/export-journal';
import { stopIfCancelled, type Job } from '../lib/job';
import { openArchive } from '../lib/open-archive';
import { restoreJournal, type RestoreReport } from '../lib/restore-journal';

export type ArchiveStatus =
  | { step: 'exporting' | 'restoring'; fraction: number }
  | { step: 'exported'; report: ExportReport }
  | { step: 'restored'; report: RestoreReport };

interface ArchiveControls {
  status: ArchiveStatus | null;
  error: string | null;
  startExport(): void;
  startRestore(): void;
  bringBackDeleted(): void;
  cancel(): void;
}

/** Gives a function that resolves once the journal is unlocked. */
function useUnlocked(): () => Promise<void> {
  const locked = useCurtainClosed();
  const unlocked = useRef(Promise.resolve());
  useEffect(() => {
    if (!locked) return;
    let release: () => void;
    unlocked.current = new Promise((resolve) => (release = resolve));
    return () => release();
  }, [locked]);
  return () => unlocked.current;
}

export function useArchive(beforeExport: () => Promise<void>): ArchiveControls {
  const { run, error } = useAction();
  const [status, setStatus] = useState<ArchiveStatus | null>(null);
  const controller = useRef<AbortController | null>(null);
  /** Stays open while there are deleted moments to offer from it. */
  const picked = useRef<OpenFile | null>(null);
  const whenUnlocked = useUnlocked();

  useEffect(
    () => () => {
      controller.current?.abort();
      picked.current?.close();
      picked.current = null;
    },
    []
  );

  function closePicked(): void {
    picked.current?.close();
    picked.current = null;
  }

  function start(
    step: 'exporting' | 'restoring',
    work: (job: Job) => Promise<ArchiveStatus | null>
  ): void {
    void run(async () => {
      controller.current = new AbortController();
      const { signal } = controller.current;
      const onProgress = (fraction: number): void =>
        setStatus({ step, fraction });
      let result: ArchiveStatus | null = null;
      try {
        result = await work({ journal, files: mediaFiles, signal, onProgress });
      } finally {
        setStatus(result);
        const offers =
          result?.step === 'restored' && result.report.deletedSince;
        if (!offers) closePicked();
      }
    });
  }

  async function exportAndShare(job: Job): Promise<ArchiveStatus | null> {
    job.onProgress(0);
    await beforeExport();
    let result: ArchiveStatus | null = null;
    const share = await archiveFiles.create(
      `weekly-journal-${dayOf(localTimestamp())}.zip`,
      async (append) => {
        const version = Constants.expoConfig?.version ?? '';
        const report = await exportJournal(job, version, append);
        result = { step: 'exported', report };
        // A share sheet above the lock would hand the journal to anyone.
        await whenUnlocked();
        stopIfCancelled(job);
      }
    );
    setStatus(result);
    await share();
    return result;
  }

  async function restore(
    job: Job,
    undelete: boolean
  ): Promise<ArchiveStatus | null> {
    if (!picked.current) return null;
    job.onProgress(0);
    const archive = await openArchive(job, picked.current);
    const report = await restoreJournal(job, archive, { undelete });
    return { step: 'restored', report };
  }

  return {
    status,
    error,
    startExport: () => start('exporting', exportAndShare),
    startRestore: () =>
      start('restoring', async (job) => {
        closePicked();
        picked.current = await archiveFiles.pick();
        return restore(job, false);
      }),
    bringBackDeleted: () => start('restoring', (job) => restore(job, true)),
    cancel: () => controller.current?.abort(),
  };
}
