import Camera from 'lucide-react-native/icons/camera';
import { Linking, StyleSheet } from 'react-native';

import { SpeciesImage } from '@/components/species/SpeciesPicture';
import { AppText, Row, showErrorToast, Touchable } from '@/components/ui';
import { colors, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '@/theme';
import type { SpeciesProfile } from '@domain/species/speciesProfile';

/** Fills its parent with the licensed photo and its credit, or with the group's placeholder. */
export function ProfilePhoto({ profile: { photo, group } }: { profile: SpeciesProfile }) {
  return (
    <>
      <SpeciesImage uri={photo?.url} group={group} style={StyleSheet.absoluteFill} />
      {photo && (
        <Touchable
          role="link"
          aria-label={`Photo by ${photo.creator}, ${photo.licenseName}. Open its source`}
          onPress={() => void Linking.openURL(photo.sourceUrl).catch(showErrorToast)}
          style={styles.link}
        >
          <Row gap="xs" style={styles.credit}>
            <Camera size={14} color={colors.textOnDark} />
            <AppText variant="caption" color="textOnDark" numberOfLines={1} style={styles.creator}>
              {photo.creator}
            </AppText>
            <AppText variant="caption" color="textOnDark">
              · {photo.licenseName}
            </AppText>
          </Row>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: radii.sheet,
    justifyContent: 'center',
    maxWidth: '86%',
    minHeight: MIN_TOUCH_SIZE,
  },
  credit: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  creator: { flexShrink: 1 },
});
