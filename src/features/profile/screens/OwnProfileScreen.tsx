import { BadgesCard } from '@/components/BadgesCard';
import { ScreenLayout, ScreenScroll } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useUser';

import { AccountSettings } from '../components/AccountSettings';
import { FieldDexCard } from '../components/FieldDexCard';
import { GeneralSettings } from '../components/GeneralSettings';
import { PointsCard } from '../components/PointsCard';
import { UserCard } from '../components/UserCard';

export function OwnProfileScreen() {
  const user = useCurrentUser();

  return (
    <ScreenLayout title="Profile" isRoot>
      <ScreenScroll>
        <UserCard />
        <PointsCard />
        <BadgesCard user={user} />
        <FieldDexCard />
        <GeneralSettings />
        <AccountSettings />
      </ScreenScroll>
    </ScreenLayout>
  );
}
