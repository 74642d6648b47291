import { waitFor } from '@testing-library/react-native';

import { readDevAddresses } from '@dev/addresses';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { getSpeciesPicturePath } from '@dev/samples/cameraSamples';
import { journalRecordSchema, type JournalRecord, type RecordType } from '@domain/journal/record';

import { createFakeDevice } from '../fakes/fakeDevice';
import { pressButton, renderApp } from './renderApp';
import { createTestUser, type TestUser } from './testUsers';

async function fetchSpeciesPicture(scientificName: string): Promise<Uint8Array> {
  const url = readDevAddresses().servicesUrl + getSpeciesPicturePath(scientificName);
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

/** Signs a new user in and opens Identify, with an Ohio spiderwort in front of the camera. */
export async function openIdentify(device = createFakeDevice()) {
  const user = await createTestUser();
  device.inputs.cameraBytes = await fetchSpeciesPicture('Tradescantia ohiensis');
  await renderApp({ user, device });
  await pressButton('Identify a species');
  return { user, device };
}

/** Waits until the only record of `user` on the server is of `type`. */
export async function waitForOnlyRecord(user: TestUser, type: RecordType): Promise<JournalRecord> {
  const records = createDevDependencies().firestore.collection('journalRecords');
  return waitFor(async () => {
    const { docs } = await records.where('userId', '==', user.userId).get();
    expect(docs).toHaveLength(1);
    const record = journalRecordSchema.parse(docs[0]?.data());
    expect(record.type).toBe(type);
    return record;
  });
}
