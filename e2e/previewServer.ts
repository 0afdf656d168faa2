import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

/** The output of `npm run build:preview`. */
const PREVIEW_DIRECTORY = path.join(__dirname, '../dev/dist');

interface PreviewServer {
  url: string;
  closeServer(): void;
}

/** Serves the browser preview on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { dotfiles: true, maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    closeServer: () => server.close().closeAllConnections(),
  };
}
