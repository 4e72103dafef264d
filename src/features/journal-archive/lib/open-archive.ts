import type { OpenFile } from '@/shared/device/media-files.types';
import { Failure } from '@/shared/lib/failure';
import { sum, trackProgress, type Job } from './job';
import { MANIFEST_NAME, readManifest, type Contents } from './manifest';
import { extract, listZip, type ZipEntry } from './zip-reader';

/** Our own exports are not compressed, so they expand by nothing. */
const MAX_EXPANSION = 200;
const MAX_MANIFEST_BYTES = 500_000_000;
const ESCAPING_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface Archive extends Contents {
  file: OpenFile;
  /** By path from the manifest's folder. */
  entries: Map<string, ZipEntry>;
}

/** Reads and checks an export, and writes nothing. */
export async function openArchive(job: Job, file: OpenFile): Promise<Archive> {
  const listed = (await listZip(file)).map((entry) => ({
    ...entry,
    name: entry.name.replace(/\\/g, '/'),
  }));
  if (listed.some(({ name }) => ESCAPING_PATH.test(name))) {
    throw new Failure('archive.unsafePath');
  }
  if (sum(listed.map(({ size }) => size)) > file.size * MAX_EXPANSION) {
    throw new Failure('archive.expands', { ratio: MAX_EXPANSION });
  }
  const [manifest, another] = listed.filter(
    ({ name }) =>
      `/${name}`.endsWith(`/${MANIFEST_NAME}`) && !name.includes('__MACOSX/')
  );
  if (!manifest) throw new Failure('archive.foreign');
  if (another) throw new Failure('archive.several');
  if (manifest.size > MAX_MANIFEST_BYTES) throw new Failure('archive.tooLarge');

  const bytes = new Uint8Array(manifest.size);
  const advance = trackProgress(job, Infinity);
  let filled = 0;
  await extract(file, manifest, (chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
    return advance(chunk.length);
  });
  const folder = manifest.name.slice(0, -MANIFEST_NAME.length);
  const entries = new Map(
    listed
      .filter(({ name }) => name.startsWith(folder))
      .map((entry) => [entry.name.slice(folder.length), entry])
  );
  return { ...readManifest(bytes), file, entries };
}
