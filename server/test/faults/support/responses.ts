import { expect } from 'vitest';

export const UNAVAILABLE_RESPONSE = {
  status: 503,
  body: { code: 'unavailable', message: expect.any(String) },
};

export async function readResponse(request: Promise<Response>) {
  const response = await request;
  return { status: response.status, body: await response.json() };
}
