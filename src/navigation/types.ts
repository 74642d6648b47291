import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AdviceRouteParams } from './routes/adviceRoutes';
import type { CommunityRouteParams } from './routes/communityRoutes';
import type { FieldRouteParams } from './routes/fieldRoutes';
import type { IdentifyRouteParams } from './routes/identifyRoutes';
import type { JournalRouteParams } from './routes/journalRoutes';
import type { LandDataRouteParams } from './routes/landDataRoutes';
import type { ProfileRouteParams } from './routes/profileRoutes';
import type { SpeciesRouteParams } from './routes/speciesRoutes';

export type FeatureRouteParams = AdviceRouteParams &
  CommunityRouteParams &
  FieldRouteParams &
  IdentifyRouteParams &
  JournalRouteParams &
  LandDataRouteParams &
  ProfileRouteParams &
  SpeciesRouteParams;

export type TabRootName = 'Fields' | 'Explore' | 'Journal' | 'Community' | 'Profile';
export type TabName = `${TabRootName}Tab`;

export type RootStackParamList = FeatureRouteParams & { Tabs: { screen: TabName } | undefined };

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type SignInParamList = {
  Welcome: undefined;
  Password: { email: string };
  /** `password` is set during password sign-up. */
  Code: { email: string; password: string | null; isPasswordReset: boolean };
};

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;
