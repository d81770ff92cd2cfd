import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const SCRIPT_DIRECTORY = '/_expo/static/js/web/';
const TEXT_TYPE_PATTERN = /html|javascript/;

/**
 * Forwards GET requests to `serverUrl`, and gives the scripts of each release their own URLs, as a
 * new build would. The scripts of an earlier release are gone.
 */
export async function startReleaseProxy(serverUrl: string) {
  let releaseNumber = 1;
  const requestedPaths: string[] = [];

  const proxy = createServer(async ({ url = '/', headers: { authorization } }, reply) => {
    requestedPaths.push(url);
    const releasePrefix = `${SCRIPT_DIRECTORY}release${releaseNumber}-`;
    const response = await fetch(serverUrl + url.replace(releasePrefix, SCRIPT_DIRECTORY), {
      headers: { 'accept-encoding': 'identity', ...(authorization && { authorization }) },
    });
    const contentType = response.headers.get('content-type') ?? '';
    const body = Buffer.from(await response.arrayBuffer());
    reply.writeHead(response.status, {
      'content-type': contentType,
      'cache-control': response.headers.get('cache-control') ?? 'no-store',
    });
    if (!TEXT_TYPE_PATTERN.test(contentType)) return reply.end(body);
    // The service worker holds a hash of index.html, which changes with the script URLs.
    return reply.end(
      body
        .toString()
        .replaceAll(SCRIPT_DIRECTORY, releasePrefix)
        .replace('"/index.html",revision:"', `$&release${releaseNumber}-`),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    requestedPaths,
    publishRelease: () => void (releaseNumber += 1),
    stopProxy: () => proxy.close().closeAllConnections(),
  };
}
