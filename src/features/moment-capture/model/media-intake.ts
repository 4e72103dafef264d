import { journal } from '@/entities/journal';
import type { Media } from '@/entities/journal/lib/schemas';
import type { CapturedFile } from '@/shared/device/camera.types';
import { newId } from '@/shared/device/ids';
import { mediaFiles } from '@/shared/device/media-files';
import { compressVideo } from '@/shared/device/media-prep-video';

export async function moveIn(
  momentId: string,
  { uri, type, extension, durationSec }: CapturedFile
): Promise<Media> {
  const id = newId();
  const localPath = `media/${id}.${extension}`;
  const bytes = await mediaFiles.adopt(uri, localPath);
  return {
    id,
    momentId,
    type,
    localPath,
    durationSec,
    bytes,
    syncState: 'local',
    awaitsFile: false,
  };
}

/** Swaps a stored video for a smaller copy. Any failure leaves the original. */
export async function shrinkStoredVideo(
  original: Media,
  onProgress: (fraction: number) => void
): Promise<void> {
  const { momentId, durationSec } = original;
  const source = await mediaFiles.uri(original.localPath);
  const uri = source && (await compressVideo(source, onProgress));
  if (!uri || uri === source) return;
  const copy = await moveIn(momentId, {
    type: 'video',
    uri,
    extension: 'mp4',
    durationSec,
  });
  try {
    if (copy.bytes === 0 || copy.bytes >= original.bytes) return;
    await journal.editMoments([momentId], ({ media }) => ({
      media: media.map((each) => (each.id === original.id ? copy : each)),
    }));
  } finally {
    const used = journal
      .moment(momentId)
      ?.media.some(({ id }) => id === copy.id);
    if (!used) await mediaFiles.remove(copy.localPath);
  }
}
