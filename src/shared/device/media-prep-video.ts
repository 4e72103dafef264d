import { Video } from 'react-native-compressor';
import type { CapturedFile } from './camera.types';

export async function compressVideo(file: CapturedFile, onProgress: (fraction: number) => void): Promise<CapturedFile> {
  const uri = await Video.compress(file.uri, { maxSize: 1280 }, onProgress);
  return uri === file.uri ? file : { ...file, uri, extension: 'mp4' };
}
