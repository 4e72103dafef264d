import { FileMode, type File } from 'expo-file-system';
import type { OpenFile } from './media-files.types';

/** Random access to a file that may be larger than memory. */
export function openFile(file: File): OpenFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}
