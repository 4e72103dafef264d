const MIME_TYPES = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['heic', 'image/heic'],
  ['mp4', 'video/mp4'],
  ['mov', 'video/quicktime'],
  ['webm', 'video/webm'],
  ['m4a', 'audio/mp4'],
  ['ogg', 'audio/ogg'],
  ['wav', 'audio/wav'],
]);

export function mimeTypeOf(path: string): string {
  const extension = path.slice(path.lastIndexOf('.') + 1);
  return MIME_TYPES.get(extension) ?? 'application/octet-stream';
}

/** The usual file extension for a type such as `audio/webm;codecs=opus`. */
export function extensionOf(mimeType: string): string | undefined {
  const subtype = mimeType.split(';')[0]?.replace('audio/webm', 'video/webm');
  return [...MIME_TYPES].find(([, known]) => known === subtype)?.[0];
}
