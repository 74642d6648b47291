import { useEffect, useRef, useState } from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { usePullToRefresh } from '@/components/ui';

import { useAudioPreload } from '../hooks/useAudioPreload';
import type { StoryStreamQuery } from '../hooks/useStoryStream';
import type { StreamStory } from '../services/storyPages';
import { StoryCard } from './StoryCard';
import { StreamEndPage } from './StreamEndPage';

/** The next page loads when this many stories remain. */
const PREFETCH_THRESHOLD = 3;

interface StoryPagerProps {
  query: StoryStreamQuery;
  stories: readonly StreamStory[];
  pageHeight: number;
}

/** Plays each story that the user scrolls to. The first story does not play automatically. */
export function StoryPager({ query, stories, pageHeight }: StoryPagerProps) {
  const listRef = useRef<FlatList<StreamStory>>(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const [autoPlayStoryId, setAutoPlayStoryId] = useState<string>();
  useAudioPreload(stories[activeIndex + 1]?.mediaId);

  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const isNearEnd = stories.length - activeIndex <= PREFETCH_THRESHOLD;
  const canFetchNextPage = hasNextPage && !isFetching && !isFetchNextPageError;
  // `onEndReached` would not fire again after a page whose authors are all blocked.
  useEffect(() => {
    if (isNearEnd && canFetchNextPage) void fetchNextPage();
  }, [isNearEnd, canFetchNextPage, fetchNextPage]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.max(0, Math.round(nativeEvent.contentOffset.y / pageHeight));
    if (index === activeIndex) return;
    setActiveIndex(index);
    setAutoPlayStoryId(stories[index]?.id);
  }

  // FlatList, because FlashList would recycle the state of one story's player into another.
  return (
    <FlatList
      ref={listRef}
      aria-label="Story stream"
      data={stories}
      renderItem={({ item, index }) => (
        <StoryCard
          story={item}
          height={pageHeight}
          isActive={index === activeIndex}
          isAutoPlayEnabled={item.id === autoPlayStoryId}
          onNext={() => listRef.current?.scrollToOffset({ offset: (index + 1) * pageHeight })}
        />
      )}
      ListFooterComponent={
        <View aria-hidden={activeIndex < stories.length} style={{ height: pageHeight }}>
          <StreamEndPage query={query} />
        </View>
      }
      getItemLayout={(_, index) => ({ index, length: pageHeight, offset: index * pageHeight })}
      initialNumToRender={2}
      windowSize={5}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={handleScroll}
      refreshControl={usePullToRefresh(query.refetch)}
    />
  );
}
