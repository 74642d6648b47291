import { useRelations } from '@/features/community/hooks/useRelations';
import { useInvitations } from '@/features/members/hooks/useInvitations';

import type { TabRootName } from './types';

/** The number of invitations and friend requests that await the user, by the tab that lists them. */
export function useTabBadgeCounts(): Partial<Record<TabRootName, number>> {
  return { Fields: useInvitations().length, Community: useRelations().data?.incoming.length };
}
