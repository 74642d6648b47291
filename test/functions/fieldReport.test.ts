import { invokeCallable } from '@dev/functions/invokeCallable';
import { uploadRecordPhoto } from '@dev/functions/saveRecords';
import { renderScenePicture } from '@dev/samples/pictures';
import { FIELD_ACCESS_REFUSALS, type Field } from '@domain/fields/field';
import type { JournalRecord, RecordLocation, RecordMedia } from '@domain/journal/record';
import { generatePlanContract } from '@domain/plan/contracts';
import { COMMON_REFUSALS } from '@domain/refusal';
import { createFieldReportContract, REPORT_REFUSALS } from '@domain/report/reportContract';
import type { ReportPeriod } from '@domain/report/reportPeriod';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import {
  ABSENT_PHOTO,
  AMERICAN_ROBIN,
  buildSeriesPhoto,
  buildPlanting,
  buildSighting,
  RUSTY_PATCHED_BUMBLE_BEE,
} from '../fixtures/reportRecords';
import { setQuotaUsage } from '../support/dailyQuotas';
import { extractPdfText } from '../support/extractPdfText';
import { expectRefusal } from '../support/refusals';
import { storeFieldRecords, storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { createTestUser, type TestUser } from '../support/testUsers';

const ALL_TIME: ReportPeriod = { fromDate: null, toDate: '2026-12-31' };
const BYTES_PER_MB = 1024 * 1024;

let owner: TestUser;
beforeAll(async () => {
  owner = await createTestUser({ displayName: 'Zoë Wanjirũ' });
});

async function createPdf(field: Field, period = ALL_TIME, caller = owner): Promise<string> {
  const input = { fieldId: field.id, period, unitSystem: 'imperial' } as const;
  return (await invokeCallable(caller, createFieldReportContract, input)).pdfBase64;
}

async function createPdfOfRecords(records: JournalRecord[]): Promise<string> {
  const field = await createTestField(owner);
  await storeFieldRecords(field, records);
  return createPdf(field);
}

function buildPhotoPair(seriesId: string, media: RecordMedia): JournalRecord[] {
  return ['2025-05-01T10:00:00-05:00', '2026-07-01T10:00:00-05:00'].map(takenAt =>
    buildSeriesPhoto(seriesId, media, { takenAt }),
  );
}

test('refuses a user who is not a member', async () => {
  const field = await createTestField(owner);

  await expectRefusal(
    createPdf(field, ALL_TIME, await createTestUser()),
    FIELD_ACCESS_REFUSALS.notMember,
  );
});

test('refuses a period that ends before it starts', async () => {
  const period = { fromDate: '2026-06-01', toDate: '2026-05-01' };

  await expectRefusal(
    createPdf(await createTestField(owner), period),
    COMMON_REFUSALS.invalidInput,
  );
});

test('refuses the 31st report of a UTC day', async () => {
  const user = await createTestUser();
  await setQuotaUsage(user, 'reports', 30);

  await expectRefusal(
    createPdf(await createTestField(user), ALL_TIME, user),
    REPORT_REFUSALS.dailyLimit,
  );
});

describe('an empty field', () => {
  let text: string;

  beforeAll(async () => {
    text = await extractPdfText(await createPdfOfRecords([]));
  });

  test('shows its area', () => {
    expect(text).toContain('39.5 ac · 16.0 ha');
  });

  test.each(['No land data has been loaded', 'No plan has been made'])(
    'shows the empty section "%s"',
    expectedText => expect(text).toContain(expectedText),
  );
});

describe('a field with land data, a plan and a journal', () => {
  const accentedNote = 'Čeští včelaři, cây sồi, луг';
  let jpegBytes: Buffer;
  let pdfBase64: string;
  let text: string;

  beforeAll(async () => {
    const field = await createTestField(owner, { name: 'Łąka Peñasco' });
    await storeSnapshots(field.id, buildSnapshots(PARCELS.creekRowCrops));
    await invokeCallable(owner, generatePlanContract, {
      fieldId: field.id,
      goal: 'regenerative_agriculture',
    });
    jpegBytes = await renderScenePicture('meadow');
    const media = await uploadRecordPhoto(owner, jpegBytes);
    const nestLocation: RecordLocation = { position: [-93.52011, 42.10022], accuracyMeters: 5 };
    await storeFieldRecords(field, [
      buildPlanting('Chêne pédonculé', { text: accentedNote.normalize('NFD') }),
      buildPlanting('Konara コナラ', { text: 'Survived: 👎' }),
      buildPlanting('Plant A', { takenAt: '2025-04-30T23:59:00-05:00' }),
      buildPlanting('Plant B', { takenAt: '2025-05-01T00:00:00+03:00' }),
      buildPlanting('Plant C', { takenAt: '2026-07-31T23:59:59-05:00', type: 'cover_crop' }),
      buildPlanting('Plant D', { takenAt: '2026-08-01T00:00:00+03:00' }),
      buildSighting(RUSTY_PATCHED_BUMBLE_BEE, {
        text: 'Nest under the gate',
        location: nestLocation,
        seriesId: 'nest',
      }),
      buildSeriesPhoto('nest', media, { takenAt: '2025-06-01T10:00:00Z', location: nestLocation }),
      ...Array.from({ length: 260 }, () => buildSighting(AMERICAN_ROBIN)),
      ...buildPhotoPair('gate', media),
      ...buildPhotoPair('pond', await uploadRecordPhoto(owner, jpegBytes.subarray(0, 30))),
    ]);
    pdfBase64 = await createPdf(field, { fromDate: '2025-05-01', toDate: '2026-07-31' });
    text = await extractPdfText(pdfBase64);
  });

  test('shows each card with its source and date', () => {
    expect(text.match(/Synthetic source · /g)).toHaveLength(11);
    expect(text).toContain('No unusual dryness is mapped here. Synthetic source · 14 Jul 2026');
  });

  test('shows score factors in the requested units', () => {
    expect(text).toContain('Forage 2,498 lb/ac a year 70 20% 13');
  });

  test('shows plan progress with practice codes', () => {
    expect(text).toMatch(/0 of [0-9]+ tasks done toward regenerative agriculture/);
    expect(text).toContain('Code 340');
  });

  test.each(['Łąka Peñasco', 'Zoë Wanjirũ', 'Chêne pédonculé', accentedNote])(
    'prints the accents of "%s"',
    expectedText => expect(text).toContain(expectedText),
  );

  test('prints a marker for each run of unsupported characters', () => {
    expect(text).toContain('Konara [?] Survived: [?]');
  });

  test('explains the marker only on the page that has one', () => {
    expect(text.match(/\[\?\] marks emoji or writing/g)).toHaveLength(1);
  });

  test('selects records by their local date, including both ends of the period', () => {
    expect(text.match(/Plant [A-D](?= )/g)).toEqual(['Plant B', 'Plant C']);
  });

  test('counts every sighting when they span several pages of the query', () => {
    expect(text).toContain('260 sightings');
  });

  test('lists an at-risk species without its coordinates or its note', () => {
    expect(text).toContain('Rusty patched bumble bee');
    expect(text).not.toMatch(/10022|52011|Nest under/);
  });

  test('embeds a photo pair with its dates and coordinates', () => {
    expect(Buffer.from(pdfBase64, 'base64').includes(jpegBytes)).toBe(true);
    expect(text).toContain(
      'Before · 1 May 2025 42.10000, -93.52000 After · 1 Jul 2026 42.10000, -93.52000',
    );
  });

  test('prints a notice for each of two truncated JPEGs and one missing object', () => {
    expect(text.match(/This photo couldn’t be read and was left out/g)).toHaveLength(3);
  });
});

test('omits and counts the photo pairs that exceed 10 MB or twelve pairs', async () => {
  const largeMedia = await uploadRecordPhoto(
    owner,
    Buffer.concat([await renderScenePicture('meadow')], 6 * BYTES_PER_MB),
  );
  const newestPair = ['2026-08-01T10:00:00Z', '2026-09-01T10:00:00Z'].map(takenAt =>
    buildSeriesPhoto('large', largeMedia, { takenAt }),
  );
  const olderPairs = Array.from({ length: 13 }, (_, index) =>
    buildPhotoPair(`series-${index}`, ABSENT_PHOTO),
  );

  const pdfBase64 = await createPdfOfRecords([...newestPair, ...olderPairs.flat()]);

  expect(pdfBase64.length).toBeLessThan(BYTES_PER_MB);
  expect(await extractPdfText(pdfBase64)).toContain('2 photo pairs were left out');
});
