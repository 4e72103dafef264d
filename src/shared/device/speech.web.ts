import { Failure } from '../lib/failure';

/** A browser's recogniser may upload what it hears, so it is never used. */
export async function transcribe(): Promise<string> {
  throw new Failure('capture.speechNotInBrowser');
}
