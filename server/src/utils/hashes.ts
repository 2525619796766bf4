import {createHmac, subtle, timingSafeEqual} from 'node:crypto';

/** A keyed hash. `scope` keeps the hashes of different uses apart. */
export function computeKeyedHash(
  secret: string,
  scope: string,
  value: string,
): string {
  return createHmac('sha256', secret)
    .update(`${scope}:${value}`)
    .digest('base64url');
}

/** SHA-256, computed off the event loop. */
export async function computeContentHash(content: Buffer): Promise<string> {
  return Buffer.from(await subtle.digest('SHA-256', content)).toString(
    'base64url',
  );
}

export function areHashesEqual(first: string, second: string): boolean {
  const firstBytes = Buffer.from(first);
  const secondBytes = Buffer.from(second);
  return (
    firstBytes.length === secondBytes.length &&
    timingSafeEqual(firstBytes, secondBytes)
  );
}
