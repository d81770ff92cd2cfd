const MAX_FEED_BYTES = 2 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const CHARSET_PATTERN = /charset="?([\w-]+)/i;
const XML_ENCODING_PATTERN = /^\s*<\?xml[^>]*encoding=["']([\w-]+)/;
const MAX_XML_DECLARATION_BYTES = 200;

interface Validators {
  etag: string | null;
  lastModified: string | null;
}

/** Follows redirects on the host of `feedUrl` only, so that a feed cannot direct requests elsewhere. */
async function fetchFromHost(feedUrl: string, init: RequestInit): Promise<Response> {
  let url = new URL(feedUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await fetch(url, { ...init, redirect: 'manual' });
    if (!REDIRECT_STATUSES.includes(response.status)) return response;
    await response.body?.cancel();
    const target = new URL(response.headers.get('location') ?? '', url);
    if (target.origin !== url.origin && target.origin !== `https://${url.hostname}`)
      throw new Error(`The feed redirects to ${target.origin}. Put its new URL in NEWS_FEEDS.`);
    url = target;
  }
  throw new Error(`The feed redirects more than ${MAX_REDIRECT_COUNT} times`);
}

/** Counts bytes after decompression, and cancels the download at the limit. */
async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) throw new Error(`The feed exceeds ${MAX_FEED_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Some Japanese feeds are in Shift_JIS or EUC-JP. */
function decodeBody(body: Buffer, contentType: string): string {
  const declaration = body.toString('latin1', 0, MAX_XML_DECLARATION_BYTES);
  const charset =
    CHARSET_PATTERN.exec(contentType)?.[1] ?? XML_ENCODING_PATTERN.exec(declaration)?.[1];
  return new TextDecoder(charset).decode(body);
}

/** Resolves with null if the feed is unchanged. `timeoutMs` covers the redirects and the body. */
export async function fetchFeed(
  feedUrl: string,
  validators: Validators | undefined,
  timeoutMs: number,
): Promise<{ text: string; validators: Validators } | null> {
  const response = await fetchFromHost(feedUrl, {
    signal: AbortSignal.timeout(timeoutMs),
    headers: {
      'user-agent': 'Atobanashi feed reader',
      ...(validators?.etag && { 'if-none-match': validators.etag }),
      ...(validators?.lastModified && { 'if-modified-since': validators.lastModified }),
    },
  });
  const { headers, status } = response;
  if (status === 304) return null;
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`The feed responded with status ${status}`);
  }
  return {
    text: decodeBody(await readBody(response), headers.get('content-type') ?? ''),
    validators: { etag: headers.get('etag'), lastModified: headers.get('last-modified') },
  };
}
