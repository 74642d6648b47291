import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

export function computeHmac(key: string, message: string): string {
  return createHmac('sha256', key).update(message).digest('hex');
}

/** Compares two digests of equal length in constant time. */
export function areHashesEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(first), Buffer.from(second));
}
