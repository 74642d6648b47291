import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { copyFile, downloadFile, readFile, unlink } from 'react-native-fs';
import Share from 'react-native-share';

import { nativeDocumentPicker } from '../nativeDocumentPicker';
import { nativeFileStore } from '../nativeFileStore';
import { nativeShareSheet } from '../nativeShareSheet';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: (filePath: string) => Promise.resolve(filePath === '/documents/existing.jpg'),
  mkdir: jest.fn(),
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

test('reports the size of a picked document without copying it', async () => {
  expect((await nativeDocumentPicker.pickDocument())?.sizeBytes).toBe(3);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('returns null when the document picker is canceled', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});

test('shares an encoded file URI and tolerates cancellation', async () => {
  await nativeShareSheet.shareFile({
    fileName: 'Pré 1.csv',
    mimeType: 'text/csv',
    content: '',
    encoding: 'utf8',
  });

  expect(jest.mocked(Share).open.mock.lastCall).toEqual([
    { url: 'file:///caches/Pr%C3%A9%201.csv', type: 'text/csv', failOnCancel: false },
  ]);
});
