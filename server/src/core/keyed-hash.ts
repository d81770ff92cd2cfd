import { createHmac } from 'node:crypto';

/** Returns an HMAC of `values`. `purpose` keeps hashes of equal values in different tables unlinkable. */
export function createKeyedHash(secret: string, purpose: string, ...values: string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}
