import axios from 'axios';
import type { Settings } from '@/entities/settings';
import { summariseCrash } from '../lib/crash-summary';

const TIMEOUT_MS = 2_000;
/** Keeps an error that repeats from flooding the endpoint. */
const MAX_CRASHES_PER_RUN = 10;

interface Options {
  endpoint: string | undefined;
  version: string | undefined;
  platform: string;
  consent(): Pick<Settings, 'diagnosticsOptIn' | 'analyticsOptIn'>;
}

/** Neither call rejects: a report that cannot be sent is dropped. */
export interface Reporter {
  crash(error: unknown): Promise<void>;
  usage(event: 'launched' | 'resumed'): Promise<void>;
}

export function createReporter({
  endpoint,
  version,
  platform,
  consent,
}: Options): Reporter {
  let crashes = 0;

  async function post(report: object): Promise<void> {
    if (!endpoint) return;
    await axios
      .post(
        endpoint,
        { format: 1, version, platform, ...report },
        { timeout: TIMEOUT_MS, withCredentials: false }
      )
      .catch(() => undefined);
  }

  return {
    async crash(error) {
      if (!consent().diagnosticsOptIn || crashes >= MAX_CRASHES_PER_RUN) return;
      crashes += 1;
      await post({ event: 'crashed', ...summariseCrash(error) });
    },
    async usage(event) {
      if (consent().analyticsOptIn) await post({ event });
    },
  };
}
