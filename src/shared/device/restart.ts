import { reloadAppAsync } from 'expo';
import { Failure } from '../lib/failure';
import { saveUnfinishedWork } from '../lib/unfinished-work';

/** Refuses while any unfinished writing is not on disk. */
export async function restartApp(): Promise<void> {
  if (!(await saveUnfinishedWork())) throw new Failure('common.storageFailed');
  await reloadAppAsync();
}
