import type { FakeDevice } from '../fakes/fakeDevice';
import { formatKmlDocument } from './boundaryFiles';
import { pressButton, typeText } from './renderApp';

/** Opens Upload from the empty Fields screen and picks a file of `placemarks`. */
export async function uploadKml(device: FakeDevice, placemarks: string[]): Promise<void> {
  device.inputs.document = { name: 'farm.kml', bytes: Buffer.from(formatKmlDocument(placemarks)) };
  await pressButton('Upload a file');
  await pressButton('Choose a file');
}

export async function saveFieldAs(name: string): Promise<void> {
  await pressButton('Continue');
  await typeText('Field name', name);
  await pressButton('Save field');
}
