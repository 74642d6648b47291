import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { SpeciesGroup } from '@domain/species/species';

import { SpeciesPlaceholder } from './SpeciesPlaceholder';
import { useSpeciesPreview } from './useSpeciesPreview';

interface PictureFrameProps {
  group: SpeciesGroup;
  style: StyleProp<ViewStyle>;
}

/** Shows the placeholder of `group` until the image at `uri` covers it. */
export function SpeciesImage({ uri, group, style }: PictureFrameProps & { uri?: string }) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SpeciesPlaceholder group={group} />
      {/* Without the key, a recycled list cell keeps its previous image until the next one loads. */}
      {uri !== undefined && <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** The licensed photo of a species. Its credit is on the profile, which the parent should open. */
export function SpeciesPicture({
  scientificName,
  ...frameProps
}: PictureFrameProps & { scientificName: string }) {
  const { data: preview } = useSpeciesPreview(scientificName);
  return <SpeciesImage uri={preview?.photo?.thumbnailUrl} {...frameProps} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
