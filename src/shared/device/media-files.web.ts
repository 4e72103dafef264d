import { createStore, del, get, keys, set } from 'idb-keyval';
import { mimeTypeOf } from '../lib/media-types';
import type { MediaFiles } from './media-files.types';
import { openBlob } from './open-blob';

const blobs = createStore('weekly-journal-media', 'files');
const addresses = new Map<string, string>();

function forgetAddress(path: string): void {
  const address = addresses.get(path);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(path);
}

async function keep(path: string, parts: Blob[]): Promise<number> {
  // The type comes from our own list, so a stored file never opens as a page.
  const blob = new Blob(parts, { type: mimeTypeOf(path) });
  await set(path, blob, blobs);
  forgetAddress(path);
  return blob.size;
}

export const mediaFiles: MediaFiles = {
  adopt: async (sourceUri, path) =>
    keep(path, [await (await fetch(sourceUri)).blob()]),

  async write(path, fill) {
    const parts: Blob[] = [];
    await fill(async (chunk) => {
      parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
    });
    await keep(path, parts);
  },

  async open(path) {
    const blob = await get<Blob>(path, blobs);
    return blob ? openBlob(blob) : null;
  },

  async uri(path) {
    const blob = await get<Blob>(path, blobs);
    if (!blob) return null;
    const address = addresses.get(path) ?? URL.createObjectURL(blob);
    addresses.set(path, address);
    return address;
  },

  list: () => keys<string>(blobs),

  async remove(path) {
    await del(path, blobs);
    forgetAddress(path);
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
