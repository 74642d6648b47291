import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary, SegmentedControl, SkeletonRows } from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { useRelations } from '../hooks/useRelations';
import { LeaderboardList } from './LeaderboardList';

const SCOPES = [
  { value: 'friends', label: 'Friends' },
  { value: 'everyone', label: 'Everyone' },
] as const;

export function LeaderboardTab() {
  const [scope, setScope] = useState<(typeof SCOPES)[number]['value']>('everyone');
  const relationsQuery = useRelations();

  return (
    <>
      <View style={styles.scopeBar}>
        <SegmentedControl options={SCOPES} value={scope} onChange={setScope} />
      </View>
      {scope === 'everyone' ? (
        <LeaderboardList friendIds={null} />
      ) : (
        <QueryBoundary query={relationsQuery} skeleton={<SkeletonRows />}>
          {relations => <LeaderboardList friendIds={relations.friend} />}
        </QueryBoundary>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scopeBar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
