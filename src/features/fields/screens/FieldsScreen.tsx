import { ScreenLayout } from '@/components/ui';

export function FieldsScreen() {
  return (
    <ScreenLayout title="Fields" isRoot>
      {null}
    </ScreenLayout>
  );
}
