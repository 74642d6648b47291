import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { createBucketMediaStore } from '@/api/mediaStore';
import { App } from '@/app/App';
import type { TabRootName } from '@/navigation/types';
import { readDevAddresses } from '@dev/addresses';
import {
  createEmulatorBackend,
  createSampleImagery,
  flushListenerRemovals,
} from '@dev/createEmulatorBackend';

import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import type { TestUser } from './testUsers';

let closeRunningApp: (() => Promise<void>) | null = null;

/** Unmounts the app as if the system had killed it. Its device keeps its storage and files. */
export async function closeApp(): Promise<void> {
  const close = closeRunningApp;
  closeRunningApp = null;
  await close?.();
}

afterEach(closeApp);

/**
 * Starts the whole app against the emulators, signed in as `user` if given. Passing the `device`
 * of an earlier call restarts the app on that phone.
 */
export async function renderApp({
  user,
  device = createFakeDevice(),
}: { user?: TestUser; device?: FakeDevice } = {}) {
  await closeApp();
  const addresses = readDevAddresses();
  const backend = createEmulatorBackend(
    addresses,
    getReactNativePersistence(device.storage),
    device.id,
  );
  if (user) await signInWithEmailAndPassword(backend.auth, user.email, user.password);

  const mediaStore = createBucketMediaStore(backend, device.files);
  const satelliteImagery = createSampleImagery(addresses);
  const { unmount } = render(
    <App dependencies={{ backend, device, mediaStore, satelliteImagery }} />,
  );
  closeRunningApp = async () => {
    unmount();
    await flushListenerRemovals(backend);
    await deleteApp(backend.auth.app);
  };
  if (user) await screen.findByRole('tab', { name: /^Fields/ });
  return { backend, device };
}

/** Waits until the button named `name` is enabled, and presses the topmost such button. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = (await screen.findAllByRole('button', { name, disabled: false })).at(-1);
  if (button) fireEvent.press(button);
}

/** Presses a bottom tab, a section tab or a segment. */
export async function pressTab(name: TabRootName | (string & {})): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function setOnline(device: FakeDevice, isOnline: boolean): void {
  act(() => device.network.setOnline(isOnline));
}
