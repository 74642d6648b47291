import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { userSchema, type User } from '@domain/accounts/user';
import { USER_UNAVAILABLE_REFUSAL } from '@domain/community/block';
import {
  CONTENT_REPORT_REFUSALS,
  DAILY_REPORT_LIMIT,
  REPORT_REASON_LABELS,
  type ContentReport,
  type ReportInput,
  type ReportTarget,
} from '@domain/community/contentReport';
import { STORY_REFUSALS, type Story } from '@domain/stories/story';

import type { UserContext } from '../core/context';
import { runWithinDailyQuota, type DailyQuota } from '../core/dailyQuota';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import { parseSettings } from '../core/settings';
import { findStory } from '../stories/findStory';

const REPORT_QUOTA: DailyQuota = {
  name: 'contentReports',
  limit: DAILY_REPORT_LIMIT,
  refusal: CONTENT_REPORT_REFUSALS.dailyLimit,
};

const settingsSchema = z.object({ OPERATOR_EMAIL: z.email() });

interface ReportedContent {
  author: User;
  story: Story | null;
}

async function readReportedContent(
  context: UserContext,
  target: ReportTarget,
): Promise<ReportedContent> {
  const story = target.type === 'story' ? await findStory(context, target.id) : null;
  if (target.type === 'story' && !story) {
    throw new RefusalError(STORY_REFUSALS.notFound, `stories/${target.id} does not exist`);
  }
  const authorPath = `users/${story?.userId ?? target.id}`;
  const author = parseDocument(userSchema, await context.firestore.doc(authorPath).get());
  if (!author) throw new RefusalError(USER_UNAVAILABLE_REFUSAL, `${authorPath} does not exist`);
  return { author, story };
}

// `input.details` is last and quoted, so it cannot spoof a labelled line.
function buildMailText(reporter: User, input: ReportInput, { author, story }: ReportedContent) {
  return [
    `Reason: ${REPORT_REASON_LABELS[input.reason]}`,
    `Reported by: @${reporter.handle} (${reporter.id})`,
    '',
    `User id: ${author.id}`,
    `Profile: ${author.displayName} (@${author.handle}), ${author.region}`,
    ...(story ? [`Story id: ${story.id}`, `Story title: ${story.title}`] : []),
    '',
    'To review or remove this content, see docs/community.md.',
    '',
    input.details && input.details.replace(/^/gm, '> '),
  ].join('\n');
}

/** Stores the report and mails it to the operator. A repeated report replaces the stored one. */
export async function reportContent(context: UserContext, input: ReportInput): Promise<null> {
  const { OPERATOR_EMAIL } = parseSettings(settingsSchema, context.getEnvironment());
  const { type, id } = input.target;
  const content = await readReportedContent(context, input.target);

  return runWithinDailyQuota(context, REPORT_QUOTA, async () => {
    await context.firestore.doc(`contentReports/${type}:${id}:${context.userId}`).set({
      ...input,
      userIds: [context.userId, content.author.id],
      createdAtMs: context.getNowMs(),
    } satisfies ContentReport);
    try {
      await context.mailer.sendMail({
        to: OPERATOR_EMAIL,
        subject: `Wildacre report: ${type} of @${content.author.handle}`,
        text: buildMailText(context.user, input, content),
      });
    } catch (error) {
      logger.error('Content report mail failed', error);
      throw new RefusalError(CONTENT_REPORT_REFUSALS.notDelivered, 'SMTP delivery failed');
    }
    return null;
  });
}
