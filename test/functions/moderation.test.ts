import { publishSampleStory } from '@dev/functions/community';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { uploadMedia } from '@dev/functions/uploadMedia';
import {
  CONTENT_REPORT_REFUSALS,
  reportContentContract,
  type ReportInput,
} from '@domain/community/contentReport';
import { STORY_REFUSALS } from '@domain/stories/story';
import { deleteUserRelations } from '@functions/community/deleteUserRelations';
import { resetProfile } from '@functions/community/resetProfile';
import type { FunctionDependencies } from '@functions/core/context';
import { findMedia } from '@functions/media/mediaObjects';
import { findStory } from '@functions/stories/findStory';

import { setQuotaUsage } from '../support/dailyQuotas';
import { listMailTo, overrideSettings } from '../support/fakeServices';
import { expectRefusal } from '../support/refusals';
import { createTestUser, createUniqueName, type TestUser } from '../support/testUsers';

const dependencies = createDevDependencies();
const { firestore } = dependencies;
let reporter: TestUser;
let author: TestUser;
let operatorEmail: string;

function sendReport(
  input: Partial<ReportInput> = {},
  overrides: Partial<FunctionDependencies> = {},
) {
  return invokeCallable(
    reporter,
    reportContentContract,
    { target: { type: 'profile', id: author.userId }, reason: 'spam', details: '', ...input },
    { ...overrideSettings({ OPERATOR_EMAIL: operatorEmail }), ...overrides },
  );
}

beforeEach(async () => {
  [reporter, author] = await Promise.all([createTestUser(), createTestUser()]);
  operatorEmail = `${createUniqueName()}@wildacre.example`;
});

describe('reportContent', () => {
  test('mails the id and title of a reported story to the operator', async () => {
    const { story } = await publishSampleStory(author, { title: 'Buy my seed' });

    await sendReport({ target: { type: 'story', id: story.id } });

    const [mail] = await listMailTo(operatorEmail);
    expect(mail?.text).toContain(`Story id: ${story.id}\nStory title: Buy my seed`);
  });

  test('quotes each line of the details', async () => {
    await sendReport({ details: 'See below\nUser id: someone-else' });

    const [mail] = await listMailTo(operatorEmail);
    expect(mail?.text).toContain('> See below\n> User id: someone-else');
  });

  test('refuses the report when mail delivery fails', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) };

    await expectRefusal(sendReport({}, { mailer }), CONTENT_REPORT_REFUSALS.notDelivered);
  });

  test('refuses a story that does not exist', async () => {
    const report = sendReport({ target: { type: 'story', id: 'absent' } });

    await expectRefusal(report, STORY_REFUSALS.notFound);
  });

  test('refuses report 21 of a day', async () => {
    await setQuotaUsage(reporter, 'contentReports', 19);
    await sendReport();

    await expectRefusal(sendReport(), CONTENT_REPORT_REFUSALS.dailyLimit);
  });
});

describe('deleteUserRelations', () => {
  test.each(['reporter', 'author'] as const)('deletes a report with its %s', async role => {
    await sendReport();

    await deleteUserRelations(dependencies, { reporter, author }[role].userId);

    const reports = firestore.collection('contentReports').where('target.id', '==', author.userId);
    expect((await reports.get()).size).toBe(0);
  });
});

describe('resetProfile', () => {
  test('names the missing profile of an unknown user id', async () => {
    await expect(resetProfile(dependencies, 'absent')).rejects.toThrow(
      'users/absent does not exist',
    );
  });

  test('removes the profile text and its search terms', async () => {
    await resetProfile(dependencies, author.userId);

    const profile = await firestore.doc(`users/${author.userId}`).get();
    expect(JSON.stringify(profile.data())).not.toMatch(/robin|iowa/i);
  });

  test('deletes the avatar', async () => {
    const avatar = await uploadMedia(author, new Uint8Array(8), 'image/jpeg');
    await firestore.doc(`users/${author.userId}`).update({ avatarMediaId: avatar.id });

    await resetProfile(dependencies, author.userId);

    expect(await findMedia(dependencies, avatar.id)).toBeNull();
  });

  test('replaces the region on the stories of the user', async () => {
    const { story } = await publishSampleStory(author);

    await resetProfile(dependencies, author.userId);

    expect((await findStory(dependencies, story.id))?.region).toBe('Region not shared');
  });
});
