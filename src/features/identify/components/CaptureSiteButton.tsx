import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, OptionSheet, Row, Touchable } from '@/components/ui';
import { useFields } from '@/hooks/useFields';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import type { CaptureSite } from '../hooks/useCaptureSite';

function getSiteLabel({ field, location, isLocating }: CaptureSite): string {
  if (field) return field.name;
  if (location) return 'Current location';
  return isLocating ? 'Finding your location…' : 'No location';
}

/** Names the field that a sighting will be saved to, and lets a user who has fields change it. */
export function CaptureSiteButton({ site }: { site: CaptureSite }) {
  const fields = useFields();
  const [isChoosing, setIsChoosing] = useState(false);
  const Icon = site.location || site.isLocating ? MapPin : MapPinOff;
  const label = getSiteLabel(site);

  const pill = (
    <Row gap="xs" style={styles.pill}>
      <Icon size={14} color={colors.textOnDark} style={styles.icon} />
      <AppText variant="captionStrong" color="textOnDark" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {fields.length > 0 && <ChevronDown size={14} color={colors.textOnDark} style={styles.icon} />}
    </Row>
  );

  if (fields.length === 0) return pill;
  return (
    <>
      <Touchable
        aria-label={`Change field: ${label}`}
        onPress={() => setIsChoosing(true)}
        style={styles.target}
      >
        {pill}
      </Touchable>
      {isChoosing && (
        <OptionSheet
          title="Save to a field"
          options={[null, ...fields].map(field => ({
            label: field?.name ?? 'No field',
            isSelected: field?.id === site.field?.id,
            onSelect: () => site.chooseField(field?.id ?? null),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
