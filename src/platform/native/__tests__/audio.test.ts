import { createNativeAudioPlayer } from '../nativeAudioPlayer';
import { createNativeAudioRecorder } from '../nativeAudioRecorder';

type RecordListener = (report: { currentPosition: number; currentMetering: number }) => void;

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn<void, [RecordListener]>(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(() => Promise.resolve('file:///caches/a.m4a')),
  pauseRecorder: jest.fn(() => Promise.resolve('Recorder paused')),
  resumeRecorder: jest.fn(() => Promise.resolve('Recorder resumed')),
  stopRecorder: jest.fn(() => Promise.resolve('file:///caches/a.m4a')),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
};
const mockFile = { size: 0, downloadStatus: 0, downloadCount: 0 };

jest.mock('react-native-nitro-sound', () => ({
  AudioSourceAndroidType: {},
  createSound: () => ({ ...mockSound }),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  stat: () => Promise.resolve({ size: mockFile.size }),
  exists: () => Promise.resolve(false),
  mkdir: () => Promise.resolve(),
  moveFile: () => Promise.resolve(),
  downloadFile() {
    mockFile.downloadCount += 1;
    return { promise: Promise.resolve({ statusCode: mockFile.downloadStatus }) };
  },
}));

const SIGNED_URL = 'https://bucket.example/media/user/story-1?X-Goog-Credential=a/b';
const listener = { onProgress: jest.fn(), onEnd: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks().useFakeTimers();
  Object.assign(mockFile, { size: 4000, downloadStatus: 200, downloadCount: 0 });
});

async function startRecording() {
  const session = {
    recorder: createNativeAudioRecorder(),
    onProgress: jest.fn(),
    onInterruption: jest.fn(),
  };
  await session.recorder.start('speech', session.onProgress, session.onInterruption);
  mockSound.addRecordBackListener.mock.lastCall?.[0]({
    currentPosition: 100,
    currentMetering: -30,
  });
  return session;
}

test('converts decibels to a level from 0 to 1', async () => {
  const { onProgress } = await startRecording();

  expect(onProgress).toHaveBeenCalledWith({ durationMs: 100, level: 0.5 });
});

test('returns the recorded file with its size', async () => {
  const { recorder } = await startRecording();

  expect(await recorder.stop()).toEqual({
    uri: 'file:///caches/a.m4a',
    mimeType: 'audio/mp4',
    sizeBytes: 4000,
  });
});

test('rejects an empty recording file', async () => {
  const { recorder } = await startRecording();
  mockFile.size = 0;

  await expect(recorder.stop()).rejects.toThrow('empty');
});

test('reports an interruption when progress stops and the recorder is inactive', async () => {
  const { onInterruption } = await startRecording();
  mockSound.pauseRecorder.mockRejectedValueOnce(new Error('Recorder is not recording'));

  await jest.advanceTimersByTimeAsync(3000);

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('reports no interruption when progress stops and the recorder is active', async () => {
  const { onInterruption } = await startRecording();

  await jest.advanceTimersByTimeAsync(3000);

  expect(onInterruption).not.toHaveBeenCalled();
});

test('resumes an active recorder after checking its state', async () => {
  await startRecording();

  await jest.advanceTimersByTimeAsync(3000);

  expect(mockSound.resumeRecorder).toHaveBeenCalledTimes(1);
});

test('cancels the progress timeout on stop', async () => {
  const { recorder } = await startRecording();

  await recorder.stop();

  expect(jest.getTimerCount()).toBe(0);
});

test('plays a URL from a downloaded file', async () => {
  await createNativeAudioPlayer().play(SIGNED_URL, listener);

  expect(mockSound.startPlayer).toHaveBeenCalledWith('/caches/story-1.m4a');
});

test('shares a running preload with playback', async () => {
  const player = createNativeAudioPlayer();

  await Promise.all([player.preload(SIGNED_URL), player.play(SIGNED_URL, listener)]);

  expect(mockFile.downloadCount).toBe(1);
});

test('does not start playback that was stopped during its download', async () => {
  const player = createNativeAudioPlayer();

  await Promise.all([player.play(SIGNED_URL, listener), player.stop()]);

  expect(mockSound.startPlayer).not.toHaveBeenCalled();
});

test('rejects playback of an expired URL', async () => {
  mockFile.downloadStatus = 403;

  await expect(createNativeAudioPlayer().play(SIGNED_URL, listener)).rejects.toThrow('403');
});
