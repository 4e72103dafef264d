/** The folder in which Shortcuts leave moments, one file each. */
export interface InboxFiles {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  remove(name: string): Promise<void>;
}
