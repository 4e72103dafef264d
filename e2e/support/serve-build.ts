import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serveFolder } from '../../scripts/lib/static-server';

/** Serves a copy of `dist/` from outside the checkout, as a host would. */
export default async function serveBuild() {
  const copy = mkdtempSync(join(tmpdir(), 'journal-web-'));
  cpSync('dist', copy, { recursive: true });
  const server = await serveFolder(copy);
  process.env.APP_ORIGIN = server.origin;
  return () => {
    server.close();
    rmSync(copy, { recursive: true });
  };
}
