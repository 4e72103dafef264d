import { Video } from 'react-native-compressor';

/** Resolves to the address of an MP4 copy, or to `uri` if none was made. */
export function compressVideo(
  uri: string,
  onProgress: (fraction: number) => void
): Promise<string> {
  return Video.compress(uri, { maxSize: 1280 }, onProgress);
}
