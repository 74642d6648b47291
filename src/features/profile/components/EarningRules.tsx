import { View } from 'react-native';

import { POINTS_BY_REASON, type PointReason } from '@domain/points/points';

import { PointEventRow } from './PointEventRow';

const RULES: [PointReason, string][] = [
  ['new_species', 'The first time it joins your Field Dex'],
  ['task_done', 'Once for each action in a field'],
  ['story', 'Each story you publish'],
  ['sighting', 'Each identified photo or bird call'],
  ['journal', 'Up to 10 points a day'],
];

export function EarningRules() {
  return (
    <View>
      {RULES.map(([reason, description]) => (
        <PointEventRow
          key={reason}
          reason={reason}
          amount={POINTS_BY_REASON[reason]}
          subtitle={description}
        />
      ))}
    </View>
  );
}
