import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  IconButton,
  IconTile,
  Row,
  showErrorToast,
  Touchable,
} from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, radii, spacing } from '@/theme';
import { PLACE_CATEGORY_LABELS, type PlaceWithDistance } from '@domain/explore/places';
import { formatLength } from '@domain/format/units';

import { openInMapsApp } from '../services/openInMapsApp';
import { PLACE_APPEARANCES } from './placeAppearances';

const DISTANCE_STEP_METERS = 50;

interface PlaceRowProps {
  place: PlaceWithDistance;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlaceRow({ place, isSelected, onSelect }: PlaceRowProps) {
  const { icon, tone } = PLACE_APPEARANCES[place.category];
  const category = PLACE_CATEGORY_LABELS[place.category].singular;
  const roundedMeters =
    Math.ceil(place.distanceMeters / DISTANCE_STEP_METERS) * DISTANCE_STEP_METERS;
  const distance = formatLength(roundedMeters, useUnitSystem());

  return (
    <Row style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        aria-label={`${place.name}, ${category}, ${distance}`}
        aria-selected={isSelected}
        onPress={() => onSelect()}
        style={styles.summary}
      >
        <IconTile icon={icon} tone={isSelected ? 'light' : tone} size={44} />
        <Column flex={1}>
          <AppText variant="subheading" numberOfLines={2}>
            {place.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {category} · {distance}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        icon={Navigation}
        label={`Directions to ${place.name}`}
        variant={isSelected ? 'primary' : 'plain'}
        size={44}
        onPress={() => void openInMapsApp(place).catch(showErrorToast)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.sm, paddingRight: spacing.sm, borderRadius: radii.card },
  selectedRow: { backgroundColor: colors.primaryTint },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
