/** The compressor is native, so a browser keeps the original. */
export async function compressVideo(uri: string): Promise<string> {
  return uri;
}
