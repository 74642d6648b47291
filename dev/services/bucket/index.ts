import { existsSync, mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { DEV_BUCKET_NAME } from '../../addresses';
import type { FakeService } from '../fakeService';
import { hasValidSignature } from './signedUrl';

/** The part of Cloud Storage that the functions use: signed URLs, and get, list and delete. */
export const bucketService: FakeService = {
  getSettings: () => ({}),

  addRoutes(router, { stateDirectory }) {
    const directory = path.join(stateDirectory, 'bucket');
    mkdirSync(directory, { recursive: true });
    const getObjectPath = (objectKey: string) =>
      path.join(directory, encodeURIComponent(objectKey));
    const notFound = { error: { code: 404, message: 'No such object' } };

    router.get(`/b/${DEV_BUCKET_NAME}/o`, (request, response) => {
      const { prefix } = z.object({ prefix: z.string().default('') }).parse(request.query);
      const names = readdirSync(directory).map(decodeURIComponent);
      response.json({
        items: names.filter(name => name.startsWith(prefix)).map(name => ({ name })),
      });
    });

    router.all(`/b/${DEV_BUCKET_NAME}/o/:objectKey`, (request, response) => {
      const name = request.params.objectKey;
      const objectPath = getObjectPath(name);
      if (!existsSync(objectPath)) return response.status(404).json(notFound);
      if (request.method === 'DELETE') {
        rmSync(objectPath);
        return response.sendStatus(204);
      }
      if (request.query.alt === 'media')
        return response.sendFile(objectPath, { dotfiles: 'allow' });
      return response.json({ name, size: String(statSync(objectPath).size) });
    });

    router.all(`/${DEV_BUCKET_NAME}/*segments`, (request, response) => {
      if (!hasValidSignature(request, process.env.DEV_SIGNING_KEY ?? '')) {
        return response.sendStatus(403);
      }
      const objectPath = getObjectPath(request.path.slice(`/${DEV_BUCKET_NAME}/`.length));
      if (request.method !== 'PUT') {
        if (!existsSync(objectPath)) return response.status(404).json(notFound);
        return response.sendFile(objectPath, { dotfiles: 'allow' });
      }

      const body = z.instanceof(Buffer).parse(request.body);
      if (request.get('x-goog-content-length-range') !== `${body.length},${body.length}`) {
        return response.sendStatus(400);
      }
      if (request.get('x-goog-if-generation-match') === '0' && existsSync(objectPath)) {
        return response.sendStatus(412);
      }
      writeFileSync(objectPath, body);
      return response.sendStatus(200);
    });
  },
};
