import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { fetchUsers } from '@/features/community/services/users';
import type { User } from '@domain/accounts/user';
import { storySchema, type Story } from '@domain/stories/story';
import { storyVoteSchema, type StoryVote, type VoteTally } from '@domain/stories/vote';

const PAGE_SIZE = 10;

/** A story as one viewer sees it. */
export interface StreamStory extends Story, VoteTally {
  author: User;
}

export type StoryCursor = Pick<Story, 'createdAtMs' | 'id'>;

export interface StoryPage {
  stories: StreamStory[];
  nextCursor: StoryCursor | null;
}

interface StoryPageRequest {
  viewerId: string;
  /** Null for the stories of everyone. */
  authorId: string | null;
  cursor: StoryCursor | null;
}

function fetchStories(firestore: Firestore, { authorId, cursor }: StoryPageRequest) {
  const storiesQuery = query(
    collection(firestore, 'stories'),
    ...(authorId ? [where('userId', '==', authorId)] : []),
    orderBy('createdAtMs', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(cursor.createdAtMs, cursor.id)] : []),
    limit(PAGE_SIZE),
  );
  return createQuerySource(storiesQuery, storySchema).fetch();
}

function fetchVotes(firestore: Firestore, userId: string, stories: Story[]): Promise<StoryVote[]> {
  const storyIds = stories.map(story => story.id);
  const votesQuery = query(
    collection(firestore, 'storyVotes'),
    where('userId', '==', userId),
    where('storyId', 'in', storyIds),
  );
  return createQuerySource(votesQuery, storyVoteSchema).fetch();
}

/** Returns the next stories, newest first, each with its author and the viewer's vote. */
export async function fetchStoryPage(
  firestore: Firestore,
  request: StoryPageRequest,
): Promise<StoryPage> {
  const stories = await fetchStories(firestore, request);
  if (stories.length === 0) return { stories: [], nextCursor: null };

  const [authors, votes] = await Promise.all([
    fetchUsers(firestore, [...new Set(stories.map(story => story.userId))]),
    fetchVotes(firestore, request.viewerId, stories),
  ]);
  return {
    stories: stories.flatMap(story => {
      const author = authors.find(user => user.id === story.userId);
      const ownVote = votes.find(vote => vote.storyId === story.id)?.value ?? null;
      return author ? [{ ...story, author, ownVote }] : [];
    }),
    nextCursor: stories[PAGE_SIZE - 1] ?? null,
  };
}
