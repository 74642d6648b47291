import { OwnProfileScreen } from '@/features/profile/screens/OwnProfileScreen';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type ProfileRouteParams = {
  Profile: undefined;
};

export const PROFILE_ROUTES: RouteDefinition[] = [defineRoute('Profile', OwnProfileScreen)];
