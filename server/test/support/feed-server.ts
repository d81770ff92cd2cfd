import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, afterEach } from 'vitest';

interface RssItem {
  title?: string;
  link?: string;
  guid?: string;
  description?: string;
  pubDate?: string;
}

export function createRss(...items: RssItem[]) {
  const itemElements = items.map((item) => {
    const fields = { title: 'マッチングアプリの話', link: 'https://example.com/a', ...item };
    const children = Object.entries(fields).map(([name, text]) => `<${name}>${text}</${name}>`);
    return `<item>${children.join('')}</item>`;
  });
  return `<rss version="2.0"><channel><title>テスト新聞</title>${itemElements.join('')}</channel></rss>`;
}

/** Starts a loopback server for one test file. A path without a handler serves an empty feed. */
export async function startFeedServer() {
  const handlers = new Map<string, RequestListener>();
  const server = createServer((request, response) => {
    const handler = handlers.get(request.url ?? '');
    if (handler) handler(request, response);
    else response.end(createRss());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  afterEach(() => handlers.clear());
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });

  function setResponse(path: string, body: string | Buffer, headers = {}, status = 200) {
    handlers.set(path, (_request, response) => response.writeHead(status, headers).end(body));
  }
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, handlers, setResponse };
}
