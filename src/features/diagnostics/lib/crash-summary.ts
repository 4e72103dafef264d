const KNOWN_ERRORS = [
  'Error',
  'Failure',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
] as const;
const MAX_FRAMES = 12;
const BUNDLE_POSITION = /\.(?:js|jsbundle|bundle):(\d+):(\d+)\)?$/gm;

export interface CrashSummary {
  kind: (typeof KNOWN_ERRORS)[number] | 'other';
  /** Line and column in the bundle, innermost call first. */
  frames: [number, number][];
}

/** Holds only our own constants and numbers: any text could quote the journal. */
export function summariseCrash(error: unknown): CrashSummary {
  if (!(error instanceof Error)) return { kind: 'other', frames: [] };
  const calls = String(error.stack).replace(error.message, '');
  return {
    kind: KNOWN_ERRORS.find((name) => name === error.name) ?? 'other',
    frames: [...calls.matchAll(BUNDLE_POSITION)]
      .slice(0, MAX_FRAMES)
      .map(([, line, column]) => [Number(line), Number(column)]),
  };
}
