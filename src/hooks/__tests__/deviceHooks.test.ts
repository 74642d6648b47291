import { MINUTE_MS } from '@domain/time';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { renderDeviceHook, runAndFlush, setAppState } from '@test/support/renderDeviceHook';

import { useAudioPlayback } from '../useAudioPlayback';
import { useAudioRecording } from '../useAudioRecording';
import { useDeviceLocation } from '../useDeviceLocation';
import { usePermission } from '../usePermission';
import { useSingleLocationFix } from '../useSingleLocationFix';

let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
});

describe('useAudioRecording', () => {
  async function recordAudio(durationMs: number) {
    const completedDurationsMs: number[] = [];
    const hook = await renderDeviceHook(device, () =>
      useAudioRecording({
        profile: 'speech',
        maxDurationMs: 1000,
        onComplete: recording => completedDurationsMs.push(recording.durationMs),
      }),
    );
    await runAndFlush(hook.result.current.startRecording);
    await runAndFlush(() => device.audioRecorder.advanceTime(durationMs));
    return { ...hook, completedDurationsMs };
  }

  test('completes once, at maxDurationMs', async () => {
    const { completedDurationsMs } = await recordAudio(1200);

    expect(completedDurationsMs).toEqual([1000]);
  });

  test('keeps the audio from before an interruption', async () => {
    const { completedDurationsMs } = await recordAudio(400);

    await runAndFlush(device.audioRecorder.interruptRecording);

    expect(completedDurationsMs).toEqual([400]);
  });

  test('can record again after an interruption', async () => {
    const { result } = await recordAudio(400);
    await runAndFlush(device.audioRecorder.interruptRecording);

    await runAndFlush(result.current.startRecording);

    expect(device.audioRecorder.isRecording()).toBe(true);
  });

  test('completes when the app enters the background', async () => {
    const { completedDurationsMs } = await recordAudio(400);

    await setAppState('background');

    expect(completedDurationsMs).toEqual([400]);
  });

  test('fails without completing when the recorder wrote no file', async () => {
    device.audioRecorder.isFileMissing = true;
    const { result, completedDurationsMs } = await recordAudio(400);

    await runAndFlush(result.current.stopRecording);

    expect(result.current.status).toBe('failed');
    expect(completedDurationsMs).toEqual([]);
  });

  test('does not complete a recording that is discarded while it stops', async () => {
    const { result, completedDurationsMs } = await recordAudio(400);

    await runAndFlush(() => {
      result.current.stopRecording();
      result.current.discardRecording();
    });

    expect(completedDurationsMs).toEqual([]);
  });

  test('holds a wake lock while it records', async () => {
    await recordAudio(400);

    expect(device.outputs.wakeLockCount).toBe(1);
  });

  test('releases the wake lock on stop', async () => {
    const { result } = await recordAudio(400);

    await runAndFlush(result.current.stopRecording);

    expect(device.outputs.wakeLockCount).toBe(0);
  });

  test('stops the recorder on unmount', async () => {
    const { unmountAsync } = await recordAudio(400);

    await unmountAsync();

    expect(device.audioRecorder.isRecording()).toBe(false);
  });
});

describe('useAudioPlayback', () => {
  async function playAudio(uri = 'file:///first.m4a') {
    const hook = await renderDeviceHook(device, () => useAudioPlayback({ uri }));
    await runAndFlush(hook.result.current.startPlayback);
    return hook;
  }

  test('holds a wake lock while it plays', async () => {
    await playAudio();

    expect(device.outputs.wakeLockCount).toBe(1);
  });

  test('releases the wake lock on pause', async () => {
    const { result } = await playAudio();

    await runAndFlush(result.current.togglePlayback);

    expect(device.outputs.wakeLockCount).toBe(0);
  });

  test('stops when the app enters the background', async () => {
    await playAudio();

    await setAppState('background');

    expect(device.audioOutput.listPlayingUris()).toEqual([]);
  });

  test('stops when another player starts', async () => {
    await playAudio();

    await playAudio('file:///second.m4a');

    expect(device.audioOutput.listPlayingUris()).toEqual(['file:///second.m4a']);
  });
});

describe('usePermission', () => {
  test('is granted on return from Settings', async () => {
    device.permissions.statuses.camera = 'blocked';
    const { result } = await renderDeviceHook(device, () => usePermission('camera'));
    expect(result.current).toBe('denied');

    await setAppState('background');
    device.permissions.statuses.camera = 'granted';
    await setAppState('active');

    expect(result.current).toBe('granted');
  });

  test('does not prompt again on return to the foreground', async () => {
    device.permissions.statuses.camera = 'requestable';
    const requestPermission = jest.spyOn(device.permissions, 'request');
    await renderDeviceHook(device, () => usePermission('camera'));

    await setAppState('background');
    await setAppState('active');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('useDeviceLocation', () => {
  test('ignores a fix that is a minute old', async () => {
    device.location.setFix({ position: [1, 2], timestampMs: Date.now() - MINUTE_MS });

    const { result } = await renderDeviceHook(device, () => useDeviceLocation());

    expect(result.current).toEqual({ status: 'locating', fix: null });
  });

  test('keeps a recent fix over a less accurate one', async () => {
    device.location.setFix({ position: [1, 2], accuracyMeters: 5 });
    const { result } = await renderDeviceHook(device, () => useDeviceLocation());

    await runAndFlush(() => device.location.setFix({ position: [3, 4], accuracyMeters: 80 }));

    expect(result.current.fix?.position).toEqual([1, 2]);
  });

  test('replaces a stale fix with a less accurate one', async () => {
    device.location.setFix({ position: [1, 2], accuracyMeters: 5 });
    const { result } = await renderDeviceHook(device, () => useDeviceLocation());
    const timestampMs = Date.now() + MINUTE_MS;

    await runAndFlush(() =>
      device.location.setFix({ position: [3, 4], accuracyMeters: 80, timestampMs }),
    );

    expect(result.current.fix?.position).toEqual([3, 4]);
  });

  test('does not reuse a fix from before the background', async () => {
    const { result } = await renderDeviceHook(device, () => useDeviceLocation());

    await setAppState('background');
    device.location.setFix(null);
    await setAppState('active');

    expect(result.current).toEqual({ status: 'locating', fix: null });
  });
});

describe('useSingleLocationFix', () => {
  test.each([
    { distanceMeters: 89, latitude: 0.0008, expectedLatitude: 0 },
    { distanceMeters: 111, latitude: 0.001, expectedLatitude: 0.001 },
  ])(
    'returns latitude $expectedLatitude after a move of $distanceMeters m',
    async ({ latitude, expectedLatitude }) => {
      device.location.setFix({ position: [10, 0] });
      const { result } = await renderDeviceHook(device, () => useSingleLocationFix(true));

      await setAppState('background');
      device.location.setFix({ position: [10, latitude] });
      await setAppState('active');

      expect(result.current.position).toEqual([10, expectedLatitude]);
    },
  );
});
