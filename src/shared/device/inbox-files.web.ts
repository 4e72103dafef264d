import { INBOX_FOLDER } from '../config/native';
import type { InboxFiles } from './inbox-files.types';
import { storage } from './storage';

// A browser has no Shortcuts. Values under this prefix stand in for the files.
const PREFIX = `${INBOX_FOLDER}/`;

export const inboxFiles: InboxFiles = {
  list: async () =>
    (await storage.keys()).filter((key) => key.startsWith(PREFIX)),
  read: async (key) => (await storage.get(key)) ?? '',
  remove: (key) => storage.remove(key),
};
