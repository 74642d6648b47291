import { reportContentContract } from '@domain/community/contentReport';
import { updateFriendshipContract } from '@domain/community/friendship';
import { getStandingContract } from '@domain/community/leaderboard';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { SMTP_URL_SECRET } from '../providers/mail/smtpMailer';
import { getStanding } from './getStanding';
import { reportContent } from './reportContent';
import { updateFriendship } from './updateFriendship';

export const COMMUNITY_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(getStandingContract, getStanding),
  defineCallable(updateFriendshipContract, updateFriendship),
  defineCallable(reportContentContract, reportContent, { secrets: [SMTP_URL_SECRET] }),
];
