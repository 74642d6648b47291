import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from '../fakes/fakeDevice';
import { pressButton } from './renderApp';

const VIEWPORT = { width: 390, height: 660 };

/** Gives the visible stream a size, as the phone's layout pass does, and waits for its stories. */
export async function layOutStoryStream(): Promise<void> {
  fireEvent(await screen.findByTestId('story-viewport'), 'layout', {
    nativeEvent: { layout: VIEWPORT },
  });
  await screen.findByLabelText('Story stream');
}

export function swipeToStory(index: number): void {
  fireEvent.scroll(screen.getByLabelText('Story stream'), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * VIEWPORT.height },
      contentSize: { ...VIEWPORT, height: (index + 2) * VIEWPORT.height },
      layoutMeasurement: VIEWPORT,
    },
  });
}

/** Opens the recorder from Community and leaves it running at `durationMs`. */
export async function startStoryRecording(device: FakeDevice, durationMs: number): Promise<void> {
  await pressButton('Record a story');
  await pressButton('Start recording');
  act(() => device.audioRecorder.advanceTime(durationMs));
}
