import { ScreenLayout, ScreenScroll } from '@/components/ui';

import { AccountSettings } from '../components/AccountSettings';
import { BadgesCard } from '../components/BadgesCard';
import { FieldDexCard } from '../components/FieldDexCard';
import { GeneralSettings } from '../components/GeneralSettings';
import { PointsCard } from '../components/PointsCard';
import { UserCard } from '../components/UserCard';

export function OwnProfileScreen() {
  return (
    <ScreenLayout title="Profile" isRoot>
      <ScreenScroll>
        <UserCard />
        <PointsCard />
        <BadgesCard />
        <FieldDexCard />
        <GeneralSettings />
        <AccountSettings />
      </ScreenScroll>
    </ScreenLayout>
  );
}
