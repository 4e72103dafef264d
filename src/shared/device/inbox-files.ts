import { Directory, File, Paths } from 'expo-file-system';
import { INBOX_FOLDER } from '../config/native';
import type { InboxFiles } from './inbox-files.types';

const fileAt = (name: string): File =>
  new File(Paths.document, INBOX_FOLDER, name);

export const inboxFiles: InboxFiles = {
  async list() {
    const folder = new Directory(Paths.document, INBOX_FOLDER);
    const names = folder.exists ? folder.list().map(({ name }) => name) : [];
    // Any other name is an atomic write that has not finished.
    return names.filter((name) => name.endsWith('.json'));
  },
  read: (name) => fileAt(name).text(),
  remove: async (name) => fileAt(name).delete(),
};
