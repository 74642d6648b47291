import { ScreenLayout } from '@/components/ui';

export function ExploreScreen() {
  return (
    <ScreenLayout title="Explore" isRoot>
      {null}
    </ScreenLayout>
  );
}
