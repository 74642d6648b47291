import { ScreenLayout } from '@/components/ui';

export function CommunityScreen() {
  return (
    <ScreenLayout title="Community" isRoot>
      {null}
    </ScreenLayout>
  );
}
