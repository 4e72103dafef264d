export interface SystemShortcuts {
  /** Whose instructions the Shortcuts page shows. */
  guides: ('iphone' | 'android')[];
  /** Reports each Shortcut that opened the app, the waiting one included. */
  watch(listener: (link: string, trusted: boolean) => void): () => void;
  /** Text shared from another app, once. */
  takeSharedText(): string;
}
