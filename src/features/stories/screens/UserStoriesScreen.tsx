import { ScreenLayout } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import type { RootStackScreenProps } from '@/navigation/types';

import { StoryStream } from '../components/StoryStream';

export function UserStoriesScreen({ route }: RootStackScreenProps<'UserStories'>) {
  const { userId } = route.params;
  const author = useUser(userId).data;
  return (
    <ScreenLayout title="Stories" subtitle={author?.displayName}>
      <StoryStream authorId={userId} />
    </ScreenLayout>
  );
}
