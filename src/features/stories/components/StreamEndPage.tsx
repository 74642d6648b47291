import Mic from 'lucide-react-native/icons/mic';

import { ErrorPanel, MessagePanel } from '@/components/ui';

import type { StoryStreamQuery } from '../hooks/useStoryStream';
import { RecordStoryButton } from './RecordStoryButton';
import { StorySkeleton } from './StorySkeleton';

/** The page after the last loaded story: more are loading, they failed, or there are no more. */
export function StreamEndPage({ query }: { query: StoryStreamQuery }) {
  if (query.isFetchNextPageError && !query.isFetching) {
    return <ErrorPanel error={query.error} onRetry={() => void query.fetchNextPage()} />;
  }
  if (query.hasNextPage) return <StorySkeleton />;
  return (
    <MessagePanel
      icon={Mic}
      tone="gold"
      title={query.data?.length === 0 ? 'No stories yet' : 'You’re all caught up'}
      message="What has your land taught you? Tell other growers in three minutes or less."
    >
      <RecordStoryButton />
    </MessagePanel>
  );
}
