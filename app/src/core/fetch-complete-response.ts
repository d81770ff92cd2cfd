function readBody(response: Response, signal?: AbortSignal | null): Promise<string> {
  return new Promise((resolve, reject) => {
    // On Android, an abort does not reject expo/fetch's `text()`.
    signal?.addEventListener('abort', () => reject(new Error('The response body timed out')));
    response.text().then(resolve, reject);
  });
}

/**
 * Like `fetch`, but resolves only once the whole body has arrived. ofetch's timeout and retries end
 * when `fetch` resolves, so they would miss a connection that fails after the headers.
 */
export async function fetchCompleteResponse(
  url: RequestInfo | URL,
  init?: RequestInit,
): Promise<Response> {
  const response = await fetch(url, init);
  const { status, headers } = response;
  const body = await readBody(response, init?.signal);
  // On Android, expo/fetch returns a truncated body without an error. Parsing it throws one.
  if (status !== 204 && headers.get('content-type')?.startsWith('application/json'))
    JSON.parse(body);
  return new Response(body || null, { status, headers });
}
