import { createHash, createHmac } from 'node:crypto';

export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

export function computeHmac(key: string, message: string): string {
  return createHmac('sha256', key).update(message).digest('hex');
}
