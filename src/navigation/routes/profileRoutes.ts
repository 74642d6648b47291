import { ChangePasswordScreen } from '@/features/accounts/screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/features/accounts/screens/DeleteAccountScreen';
import { ConsultationScreen } from '@/features/consultations/screens/ConsultationScreen';
import { DataCreditsScreen } from '@/features/profile/screens/DataCreditsScreen';
import { OwnProfileScreen } from '@/features/profile/screens/OwnProfileScreen';
import { PointsHistoryScreen } from '@/features/profile/screens/PointsHistoryScreen';
import { ProfileEditorScreen } from '@/features/profile/screens/ProfileEditorScreen';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type ProfileRouteParams = {
  Profile: undefined;
  ProfileEditor: undefined;
  PointsHistory: undefined;
  Consultation: undefined;
  DataCredits: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const PROFILE_ROUTES: RouteDefinition[] = [
  defineRoute('Profile', OwnProfileScreen),
  defineRoute('PointsHistory', PointsHistoryScreen),
  defineRoute('DataCredits', DataCreditsScreen),
  defineRoute('ProfileEditor', ProfileEditorScreen, { coversTabBar: true }),
  defineRoute('Consultation', ConsultationScreen, { coversTabBar: true }),
  defineRoute('ChangePassword', ChangePasswordScreen, { coversTabBar: true }),
  defineRoute('DeleteAccount', DeleteAccountScreen, { coversTabBar: true }),
];
