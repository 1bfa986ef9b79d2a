import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createServer } from 'http-server';

/** Serves a folder on a free local port until the process ends. Returns its URL. */
export async function hostFolder(options: Parameters<typeof createServer>[0]): Promise<string> {
  // The package's types leave out the Node server that it wraps.
  const { server } = createServer(options) as unknown as { server: Server };
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening).unref());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}
