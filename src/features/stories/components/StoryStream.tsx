import { Column, OfflinePanel, QueryBoundary } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { useStoryStream } from '../hooks/useStoryStream';
import { RecordStoryButton } from './RecordStoryButton';
import { StoryPager } from './StoryPager';
import { StorySkeleton } from './StorySkeleton';

/** The stories of `authorId`, or of everyone when it is null, one per page. */
export function StoryStream({ authorId }: { authorId: string | null }) {
  const query = useStoryStream(authorId);
  const isOnline = useIsOnline();
  const { height, handleLayout } = useLayoutSize();

  if (!isOnline) {
    return (
      <OfflinePanel message="Stories need a connection. You can record one now and publish it later.">
        <RecordStoryButton />
      </OfflinePanel>
    );
  }
  return (
    <Column testID="story-viewport" flex={1} onLayout={handleLayout}>
      <QueryBoundary query={query} skeleton={<StorySkeleton />}>
        {stories =>
          height > 0 && (
            // The key resets the scroll offset when the first story changes.
            <StoryPager key={stories[0]?.id} query={query} stories={stories} pageHeight={height} />
          )
        }
      </QueryBoundary>
    </Column>
  );
}
