import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { StyleSheet } from 'react-native';

import { Tag } from '@/components/ui';
import type { DeviceLocation } from '@/hooks/useDeviceLocation';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { spacing } from '@/theme';
import type { Position } from '@domain/geo/position';
import { describeDirection } from '@domain/journal/photoPoint';

const LABELS_WITHOUT_FIX = {
  locating: 'Finding your location…',
  denied: 'Location access is off',
  unavailable: 'No GPS signal here',
};

export function DirectionTag({ location, target }: { location: DeviceLocation; target: Position }) {
  const unitSystem = useUnitSystem();
  if (location.status !== 'located') {
    return (
      <Tag
        label={LABELS_WITHOUT_FIX[location.status]}
        icon={LocateOff}
        tone="dark"
        style={styles.tag}
      />
    );
  }
  const { isAtTarget, label } = describeDirection(location.fix, target, unitSystem);
  return (
    <Tag
      label={label}
      icon={isAtTarget ? CircleCheck : Footprints}
      tone={isAtTarget ? 'green' : 'light'}
      style={styles.tag}
    />
  );
}

const styles = StyleSheet.create({
  tag: { minHeight: 36, paddingHorizontal: spacing.md },
});
