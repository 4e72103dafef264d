import type { OpenFile } from './media-files.types';

export function openBlob(blob: Blob): OpenFile {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => undefined,
  };
}
