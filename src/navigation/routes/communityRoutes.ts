import { CommunityScreen } from '@/features/community/screens/CommunityScreen';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type CommunityRouteParams = {
  Community: undefined;
  Members: { fieldId: string };
  PublicProfile: { userId: string };
  BlockedUsers: undefined;
};

export const COMMUNITY_ROUTES: RouteDefinition[] = [defineRoute('Community', CommunityScreen)];
