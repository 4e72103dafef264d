/** A picker's or recorder's temporary file. */
export interface CapturedFile {
  type: 'photo' | 'video' | 'audio';
  uri: string;
  extension: string;
  durationSec: number | null;
}

export type MediaSource = 'photo' | 'video' | 'library';
