import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves a built app on loopback; port 0 takes a free one. */
export function serveFolder(folder: string, port = 0) {
  return new Promise<{ url: string; server: Server }>((resolve, reject) => {
    const server = createServer(sirv(folder, { single: true, dev: true }));
    server.on('error', reject).listen(port, '127.0.0.1', () => {
      resolve({ url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server });
    });
  });
}
