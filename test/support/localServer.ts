import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';

import { LOOPBACK_HOST } from '@dev/addresses';

/** Serves `handler` on a free loopback port while `operation` runs. */
export async function runWithLocalServer<Result>(
  handler: RequestHandler,
  operation: (baseUrl: string) => Promise<Result>,
): Promise<Result> {
  const server = express()
    .use(express.json({ limit: '20mb' }), express.urlencoded({ limit: '20mb' }), handler)
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  try {
    return await operation(`http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`);
  } finally {
    server.closeAllConnections();
    server.close();
  }
}
