import { randomUUID } from 'node:crypto';

import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { uploadMedia } from '@dev/functions/uploadMedia';
import {
  createMediaUploadContract,
  deleteMediaContract,
  getMediaUrlsContract,
  MAX_MEDIA_BYTES,
  MEDIA_REFUSALS,
} from '@domain/media/media';
import { COMMON_REFUSALS } from '@domain/refusal';
import { readMediaBytes, requireUploadedMedia } from '@functions/media/mediaObjects';
import { deleteExpiredMedia } from '@functions/media/unattachedMedia';

import { buildPhoto } from '../fixtures/records';
import { expectRefusal } from '../support/refusals';
import { createRecord } from '../support/testRecords';
import { createTestUser, type TestUser } from '../support/testUsers';

const CONTENT = 'jpeg-bytes';
const dependencies = createDevDependencies();

let owner: TestUser;
let otherUser: TestUser;

beforeAll(async () => {
  [owner, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
});

const uploadPhoto = () => uploadMedia(owner, Buffer.from(CONTENT), 'image/jpeg');

async function getUrl(user: TestUser, mediaId: string) {
  const { urlByMediaId } = await invokeCallable(user, getMediaUrlsContract, {
    mediaIds: [mediaId],
  });
  return urlByMediaId[mediaId];
}

/** Returns a function that sends a body to one new upload URL and resolves to the HTTP status. */
async function createUploader(sizeBytes = CONTENT.length) {
  const file = { id: randomUUID(), mimeType: 'image/jpeg' as const, sizeBytes, durationMs: null };
  const { upload } = await invokeCallable(owner, createMediaUploadContract, file);
  return async (body: string, extraHeaders = {}) => {
    const headers = { ...upload?.headers, ...extraHeaders };
    return (await fetch(upload?.url ?? '', { method: 'PUT', headers, body })).status;
  };
}

test('a signed URL returns the uploaded bytes', async () => {
  const { id } = await uploadPhoto();

  const response = await fetch((await getUrl(owner, id)) ?? '');

  expect(await response.text()).toBe(CONTENT);
});

test('a function reads the uploaded bytes', async () => {
  const { id } = await uploadPhoto();
  const media = await requireUploadedMedia({ ...dependencies, userId: owner.userId }, id);

  expect((await readMediaBytes(dependencies, media)).toString()).toBe(CONTENT);
});

test('an upload URL rejects another size', async () => {
  const upload = await createUploader();

  expect(await upload(`${CONTENT}!`)).toBe(400);
});

test('an upload URL rejects another content type', async () => {
  const upload = await createUploader();

  expect(await upload(CONTENT, { 'content-type': 'text/html' })).toBe(403);
});

test('an upload URL cannot overwrite', async () => {
  const upload = await createUploader();
  await upload(CONTENT);

  expect(await upload(CONTENT)).toBe(412);
});

test('a repeated upload request needs no second upload', async () => {
  const file = await uploadPhoto();

  expect((await invokeCallable(owner, createMediaUploadContract, file)).upload).toBeNull();
});

test('refuses a file above 10 MB', async () => {
  await expectRefusal(createUploader(MAX_MEDIA_BYTES + 1), COMMON_REFUSALS.invalidInput);
});

test('refuses a recording above 10 minutes', async () => {
  await expectRefusal(
    uploadMedia(owner, Buffer.from(CONTENT), 'audio/mp4', 600_001),
    COMMON_REFUSALS.invalidInput,
  );
});

test('returns no URL to another user', async () => {
  const { id } = await uploadPhoto();

  expect(await getUrl(otherUser, id)).toBeUndefined();
});

test('refuses deletion by another user', async () => {
  const { id } = await uploadPhoto();

  await expectRefusal(
    invokeCallable(otherUser, deleteMediaContract, { mediaId: id }),
    MEDIA_REFUSALS.accessDenied,
  );
});

test('deletes an unattached upload once it has expired', async () => {
  const { id } = await uploadPhoto();
  await dependencies.firestore.doc(`media/${id}`).update({ createdAtMs: 0 });

  await deleteExpiredMedia(dependencies);

  expect(await getUrl(owner, id)).toBeUndefined();
});

test('keeps an expired upload that a record attaches after the expiry query', async () => {
  const file = await uploadPhoto();
  await dependencies.firestore.doc(`media/${file.id}`).update({ createdAtMs: 0 });

  await deleteExpiredMedia({
    ...dependencies,
    async loadBucket() {
      await createRecord(owner, buildPhoto({ media: { ...file, waveform: [] } }));
      return dependencies.loadBucket();
    },
  });

  expect(await getUrl(owner, file.id)).toBeDefined();
});
