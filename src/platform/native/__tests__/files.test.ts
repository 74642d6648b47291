import { keepLocalCopy, pick } from '@react-native-documents/picker';
import {
  copyFile,
  downloadFile,
  readDir,
  readFile,
  unlink,
  type ReadDirItem,
} from 'react-native-fs';
import Share from 'react-native-share';

import { nativeDocumentPicker } from '../nativeDocumentPicker';
import { nativeFileStore } from '../nativeFileStore';
import { nativeShareSheet } from '../nativeShareSheet';
import { trimTemporaryFiles } from '../trimTemporaryFiles';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/caches',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: (filePath: string) => Promise.resolve(filePath === '/documents/existing.jpg'),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(() => Promise.resolve('AQID')),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(() =>
    Promise.resolve([{ status: 'success', localUri: 'file:///caches/my%20copy' }]),
  ),
  pick: jest.fn(() => Promise.resolve([{ uri: 'content://drive/7', name: 'farm.kml', size: 3 }])),
  types: {},
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['file:///tmp/my%20photo.jpg', '/tmp/my photo.jpg'],
  ['content://media/images/7', 'content://media/images/7'],
])('copies %s to the documents directory', async (uri, expectedSource) => {
  await nativeFileStore.copyToDocuments(uri, 'media/1.jpg');

  expect(copyFile).toHaveBeenCalledWith(expectedSource, '/documents/media/1.jpg');
});

test('keeps a document that is copied onto itself', async () => {
  await nativeFileStore.copyToDocuments('file:///documents/existing.jpg', 'existing.jpg');

  expect(unlink).not.toHaveBeenCalled();
});

test('ignores the deletion of a missing document', async () => {
  await nativeFileStore.deleteDocument('missing.jpg');

  expect(unlink).not.toHaveBeenCalled();
});

test('rejects a download that iOS interrupts', async () => {
  jest.mocked(downloadFile).mockImplementationOnce(({ resumable }) => {
    resumable?.();
    return { jobId: 1, promise: new Promise(() => undefined) };
  });

  await expect(
    nativeFileStore.downloadToDocuments('https://bucket.example/a', 'a.jpg'),
  ).rejects.toThrow('interrupted');
});

test('rejects an upload that the bucket refuses', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(new Response('bytes'))
    .mockResolvedValueOnce(new Response(null, { status: 403 }));

  await expect(
    nativeFileStore.upload('file:///a.jpg', 'https://bucket.example/a', {}),
  ).rejects.toThrow('403');
});

test('reads a picked content:// document from a local copy', async () => {
  const document = await nativeDocumentPicker.pickDocument();

  await document?.readBytes();

  expect(readFile).toHaveBeenCalledWith('/caches/my copy', 'base64');
});

test('deletes the local copy of a picked document after reading it', async () => {
  const document = await nativeDocumentPicker.pickDocument();

  await document?.readBytes();

  expect(unlink).toHaveBeenCalledWith('/caches/my copy');
});

test('reports the size of a picked document without copying it', async () => {
  expect((await nativeDocumentPicker.pickDocument())?.sizeBytes).toBe(3);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('returns null when the document picker is canceled', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});

async function shareCsvFile() {
  await nativeShareSheet.shareFile({
    fileName: 'Pré 1.csv',
    mimeType: 'text/csv',
    content: '',
    encoding: 'utf8',
  });
  return jest.mocked(Share).open.mock.lastCall?.[0];
}

test('shares a percent-encoded file URI', async () => {
  expect(await shareCsvFile()).toMatchObject({
    url: 'file:///caches/Pr%C3%A9%201.csv',
    type: 'text/csv',
  });
});

test('does not treat a canceled share as a failure', async () => {
  expect(await shareCsvFile()).toMatchObject({ failOnCancel: false });
});

function buildDirectoryEntry(name: string, sizeBytes: number, modifiedAtMs: number): ReadDirItem {
  return {
    name,
    path: `/caches/${name}`,
    size: sizeBytes,
    ctime: undefined,
    mtime: new Date(modifiedAtMs),
    isFile: () => true,
    isDirectory: () => false,
  };
}

test('deletes the oldest temporary files beyond 50 MB', async () => {
  jest
    .mocked(readDir)
    .mockResolvedValue([
      buildDirectoryEntry('oldest.m4a', 1, 1000),
      buildDirectoryEntry('newest.jpg', 20_000_000, 3000),
      buildDirectoryEntry('older.pdf', 30_000_000, 2000),
    ]);

  await trimTemporaryFiles();

  expect(jest.mocked(unlink).mock.calls).toEqual([['/caches/oldest.m4a']]);
});

test('keeps the cache directories of libraries', async () => {
  const directory = { ...buildDirectoryEntry('sentry', 60_000_000, 1000), isFile: () => false };
  jest.mocked(readDir).mockResolvedValue([directory]);

  await trimTemporaryFiles();

  expect(unlink).not.toHaveBeenCalled();
});
