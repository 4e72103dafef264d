import { journal } from '@/entities/journal';
import { mediaFiles } from '@/shared/device/media-files';
import { transcribe } from '@/shared/device/speech';
import { Failure } from '@/shared/lib/failure';
import { blankDraft, withDraft } from '../lib/draft';
import { everyone, type Capture } from './capture';

/** Fills an empty transcript; words that are there by then are left alone. */
export async function transcribeMoment({ id, store }: Capture): Promise<void> {
  const { language } = store.getState();
  const audio = journal.moment(id)?.media.find(({ type }) => type === 'audio');
  const uri = audio && (await mediaFiles.uri(audio.localPath));
  if (!uri) throw new Failure('journal.mediaMissing');
  const names = everyone().flatMap(({ name, nicknames }) => [
    name,
    ...nicknames,
  ]);
  const transcript = await transcribe(uri, language, names);
  await journal.editMoments([id], (moment) =>
    moment.transcript?.trim()
      ? {}
      : withDraft(
          moment,
          { ...blankDraft(id, true), fields: { transcript } },
          everyone()
        )
  );
}
