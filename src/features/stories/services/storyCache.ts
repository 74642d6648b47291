import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { StoryPage, StreamStory } from './storyPages';

const STORY_QUERY_KEY_ROOT = 'stories';

type PageUpdater = (stories: StreamStory[], pageIndex: number) => StreamStory[];

export function getStoryQueryKey(authorId: string | null) {
  return [STORY_QUERY_KEY_ROOT, authorId] as const;
}

function updatePages(queryClient: QueryClient, queryKey: readonly unknown[], update: PageUpdater) {
  queryClient.setQueriesData<InfiniteData<StoryPage>>(
    { queryKey },
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, stories: update(page.stories, index) })),
      },
  );
}

export function updateCachedStory(
  queryClient: QueryClient,
  storyId: string,
  update: (story: StreamStory) => StreamStory,
): void {
  updatePages(queryClient, [STORY_QUERY_KEY_ROOT], stories =>
    stories.map(story => (story.id === storyId ? update(story) : story)),
  );
}

export function removeCachedStory(queryClient: QueryClient, storyId: string): void {
  updatePages(queryClient, [STORY_QUERY_KEY_ROOT], stories =>
    stories.filter(story => story.id !== storyId),
  );
}

/** Puts `story` first in the stream of everyone and in the stream of its author. */
export function prependCachedStory(queryClient: QueryClient, story: StreamStory): void {
  removeCachedStory(queryClient, story.id);
  for (const authorId of [null, story.userId]) {
    updatePages(queryClient, getStoryQueryKey(authorId), (stories, pageIndex) =>
      pageIndex === 0 ? [story, ...stories] : stories,
    );
  }
}
