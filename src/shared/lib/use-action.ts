import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from './failure';

export interface Action {
  /** Ignored while one is running. Resolves to whether the work succeeded. */
  run(work: () => Promise<unknown>): Promise<boolean>;
  busy: boolean;
  /** Why the last run failed, ready to show. */
  error: string | null;
}

/** The state of a button that writes: no double taps, no silent failures. */
export function useAction(): Action {
  const { t } = useTranslation();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(work: () => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await work();
      return true;
    } catch (failure) {
      setError(explainFailure(failure, t));
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error };
}
