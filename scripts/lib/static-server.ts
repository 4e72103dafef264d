import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface StaticServer {
  origin: string;
  close(): void;
}

/** Serves a web build on a free loopback port, with a single-page fallback. */
export async function serveFolder(folder: string): Promise<StaticServer> {
  const server = createServer(sirv(folder, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    // WebAuthn accepts a host name but not an address.
    origin: `http://localhost:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
