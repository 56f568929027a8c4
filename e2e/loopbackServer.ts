import { test as baseTest } from '@playwright/test';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { PNG } from 'pngjs';
import { createRemoteSvg } from './remoteDocuments';

interface LoopbackServer {
  url: string;
  /** Includes connections that send no request, such as a preconnect. */
  connectionCount: number;
  requestPaths: string[];
}

function sendImage(response: ServerResponse, path: string, url: string) {
  const isSvg = path.endsWith('.svg');
  response.writeHead(200, {
    'content-type': isSvg ? 'image/svg+xml' : 'image/png',
    'access-control-allow-origin': '*',
  });
  response.end(
    isSvg
      ? createRemoteSvg(url)
      : PNG.sync.write(new PNG({ width: 200, height: 100 })),
  );
}

/** Adds a `server` that records what reaches it, and answers with an image. */
export const test = baseTest.extend<{ server: LoopbackServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const server: LoopbackServer = {
      url: '',
      connectionCount: 0,
      requestPaths: [],
    };
    const httpServer = createServer(({ url: path = '' }, response) => {
      server.requestPaths.push(path);
      sendImage(response, path, server.url);
    });
    httpServer.on('connection', () => (server.connectionCount += 1));
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    server.url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
    await provide(server);
    httpServer.closeAllConnections();
    httpServer.close();
  },
});
