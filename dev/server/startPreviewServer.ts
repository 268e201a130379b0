import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {createConnectMiddleware} from 'metro';
import {createMetroConfig} from './createMetroConfig';

const HOST = '127.0.0.1';
const STATIC_FILES: Record<string, {name: string; contentType: string}> = {
  '/': {name: 'index.html', contentType: 'text/html'},
  '/preview.css': {name: 'preview.css', contentType: 'text/css'},
};

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Port 0 selects any free port. */
export async function startPreviewServer(port: number): Promise<PreviewServer> {
  const server = createServer();
  await once(server.listen(port, HOST), 'listening');
  const metro = await createConnectMiddleware(createMetroConfig(), {
    watch: true,
  });

  server.on('request', (request, response) => {
    const [pathname = ''] = (request.url ?? '').split('?');
    if (!serveStaticFile(pathname, response)) {
      metro.metroServer.processRequest(request, response, error => {
        response.writeHead(error ? 500 : 404).end(error?.message);
      });
    }
  });

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}/`,
    async close() {
      server.close();
      server.closeAllConnections();
      await metro.end();
    },
  };
}

function serveStaticFile(pathname: string, response: ServerResponse): boolean {
  const file = STATIC_FILES[pathname];
  if (file) {
    response
      .writeHead(200, {'Content-Type': `${file.contentType}; charset=utf-8`})
      .end(readFileSync(path.join(__dirname, '../preview', file.name)));
  }
  return file !== undefined;
}
