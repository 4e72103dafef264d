import type { CapturedFile } from './camera.types';

/** The compressor is native, so a browser keeps the original. */
export async function compressVideo(file: CapturedFile): Promise<CapturedFile> {
  return file;
}
