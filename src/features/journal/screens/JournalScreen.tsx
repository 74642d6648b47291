import { ScreenLayout } from '@/components/ui';

export function JournalScreen() {
  return (
    <ScreenLayout title="Journal" isRoot>
      {null}
    </ScreenLayout>
  );
}
