import type { TabRootName } from './types';

export function useTabBadgeCounts(): Partial<Record<TabRootName, number>> {
  return {};
}
