import { BlockedUsersScreen } from '@/features/community/screens/BlockedUsersScreen';
import { CommunityScreen } from '@/features/community/screens/CommunityScreen';
import { PublicProfileScreen } from '@/features/community/screens/PublicProfileScreen';
import { ReportContentScreen } from '@/features/community/screens/ReportContentScreen';
import { UserSearchScreen } from '@/features/community/screens/UserSearchScreen';
import { InviteMemberScreen } from '@/features/members/screens/InviteMemberScreen';
import { MembersScreen } from '@/features/members/screens/MembersScreen';
import { RecordStoryScreen } from '@/features/stories/screens/RecordStoryScreen';
import { UserStoriesScreen } from '@/features/stories/screens/UserStoriesScreen';
import type { ReportTarget } from '@domain/community/contentReport';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type CommunityRouteParams = {
  Community: undefined;
  Members: { fieldId: string };
  InviteMember: { fieldId: string };
  UserSearch: undefined;
  PublicProfile: { userId: string };
  UserStories: { userId: string };
  RecordStory: undefined;
  ReportContent: { target: ReportTarget; authorName: string };
  BlockedUsers: undefined;
};

export const COMMUNITY_ROUTES: RouteDefinition[] = [
  defineRoute('Community', CommunityScreen),
  defineRoute('Members', MembersScreen),
  defineRoute('InviteMember', InviteMemberScreen, { coversTabBar: true }),
  defineRoute('UserSearch', UserSearchScreen, { coversTabBar: true }),
  defineRoute('PublicProfile', PublicProfileScreen),
  defineRoute('UserStories', UserStoriesScreen),
  defineRoute('RecordStory', RecordStoryScreen, { coversTabBar: true }),
  defineRoute('ReportContent', ReportContentScreen, { coversTabBar: true }),
  defineRoute('BlockedUsers', BlockedUsersScreen),
];
