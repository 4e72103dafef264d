import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ArchiveFiles } from './archive-files.types';
import { openFile } from './open-file';

export const archiveFiles: ArchiveFiles = {
  async create(name, fill) {
    // An export stays in the cache until the next one: on Android the app that
    // receives it may still be reading after the share sheet has closed.
    const folder = new Directory(Paths.cache, 'export');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    try {
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      try {
        await fill(async (chunk) => handle.writeBytes(chunk));
      } finally {
        handle.close();
      }
    } catch (error) {
      folder.delete();
      throw error;
    }
    return () =>
      shareAsync(file.uri, {
        mimeType: 'application/zip',
        UTI: 'public.zip-archive',
      });
  },

  async pick() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    const opened = openFile(copy);
    return {
      ...opened,
      close() {
        opened.close();
        if (copy.exists) copy.delete();
      },
    };
  },
};
