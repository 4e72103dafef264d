import type {
  AppendBytes,
  MediaFiles,
  OpenFile,
} from '@/shared/device/media-files.types';
import { Power } from './memory-storage';

export function openBytes(bytes: Uint8Array): OpenFile {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: () => undefined,
  };
}

export class MemoryFiles implements MediaFiles {
  readonly files = new Map<string, Uint8Array>();
  /** What pickers and recorders left for `adopt`, by address. */
  readonly sources = new Map<string, Uint8Array>();
  free = Number.MAX_SAFE_INTEGER;

  constructor(readonly power = new Power()) {}

  async adopt(sourceUri: string, path: string) {
    const bytes = this.sources.get(sourceUri);
    if (!bytes) throw new Error('No such file');
    this.power.step();
    this.files.set(path, bytes);
    this.sources.delete(sourceUri);
    return bytes.length;
  }

  async write(path: string, fill: (append: AppendBytes) => Promise<void>) {
    const chunks: Uint8Array[] = [];
    await fill(async (chunk) => void chunks.push(new Uint8Array(chunk)));
    this.power.step();
    this.files.set(path, new Uint8Array(Buffer.concat(chunks)));
  }

  async open(path: string) {
    const bytes = this.files.get(path);
    return bytes ? openBytes(bytes) : null;
  }

  async uri(path: string) {
    return this.files.has(path) ? `memory:${path}` : null;
  }

  async list() {
    return [...this.files.keys()];
  }

  async remove(path: string) {
    this.power.step();
    this.files.delete(path);
  }

  async freeBytes() {
    return this.free;
  }
}
