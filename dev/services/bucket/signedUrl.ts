import { verify } from 'node:crypto';

import { parseISO } from 'date-fns/parseISO';
import type { Request } from 'express';

import { SECOND_MS } from '@domain/time';
import { computeSha256 } from '@functions/core/hash';

/** Verifies the V4 signature and the expiry of `request` as Cloud Storage does. */
export function hasValidSignature(request: Request, signingKey: string): boolean {
  const { pathname, searchParams } = new URL(request.originalUrl, 'http://localhost');
  const getParameter = (name: string) => searchParams.get(`X-Goog-${name}`) ?? '';
  const expiresAtMs =
    parseISO(getParameter('Date')).getTime() + Number(getParameter('Expires')) * SECOND_MS;
  const signature = Buffer.from(getParameter('Signature'), 'hex');
  searchParams.delete('X-Goog-Signature');
  searchParams.sort();

  const canonicalHeaders = getParameter('SignedHeaders')
    .split(';')
    .map(name => `${name}:${name === 'host' ? request.hostname : String(request.headers[name])}\n`);
  const canonicalRequest = [
    request.method,
    pathname,
    searchParams.toString(),
    canonicalHeaders.join(''),
    getParameter('SignedHeaders'),
    'UNSIGNED-PAYLOAD',
  ].join('\n');
  const stringToSign = [
    'GOOG4-RSA-SHA256',
    getParameter('Date'),
    getParameter('Credential').replace(/^[^/]*\//, ''),
    computeSha256(canonicalRequest),
  ].join('\n');
  return (
    Date.now() < expiresAtMs && verify('sha256', Buffer.from(stringToSign), signingKey, signature)
  );
}
