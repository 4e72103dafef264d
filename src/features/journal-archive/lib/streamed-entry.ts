import { Deflate, ZipPassThrough } from 'fflate';

/**
 * As fflate's `ZipDeflate`, which holds about 100 kB for each file until the
 * whole ZIP ends; this lets go of its compressor when the file does. Level 0,
 * since media does not shrink and some readers refuse streamed STORE entries.
 */
export class StreamedEntry extends ZipPassThrough {
  override compression = 8;
  private deflate: Deflate | null = null;

  protected override process(chunk: Uint8Array, final: boolean): void {
    this.deflate ??= new Deflate({ level: 0 }, (data, last) =>
      this.ondata(null, data, last)
    );
    this.deflate.push(chunk, final);
    if (final) this.deflate = null;
  }
}
