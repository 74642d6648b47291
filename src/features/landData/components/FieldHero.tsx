import Info from 'lucide-react-native/icons/info';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { HERO_HEADER_HEIGHT } from '@/components/HeroHeader';
import { FieldThumbnail } from '@/components/map/FieldThumbnail';
import { ImagerySourcesSheet } from '@/components/map/ImageryAttribution';
import { AppText, Column, IconButton, Row } from '@/components/ui';
import { useDependencies } from '@/hooks/useDependencies';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, SCREEN_MARGIN, spacing } from '@/theme';
import type { Field } from '@domain/fields/field';
import { formatAreaInBothUnits } from '@domain/format/units';

const HERO_HEIGHT = 240;
const CAPTION_HEIGHT = 88;
const MAX_DISPLAY_NAME_LENGTH = 18;

/** The scroll offset at which the caption reaches the header. */
export const HERO_COLLAPSE_OFFSET = HERO_HEIGHT - CAPTION_HEIGHT - HERO_HEADER_HEIGHT;

export function FieldHero({ field, regionName }: { field: Field; regionName: string | null }) {
  const insets = useSafeAreaInsets();
  const logoHeight = useDependencies().satelliteImagery.requiresMapboxLogo ? spacing.lg : 0;
  const gradientId = useId();
  const [isSourcesSheetOpen, setIsSourcesSheetOpen] = useState(false);
  const area = formatAreaInBothUnits(field.areaHa, useUnitSystem());

  return (
    <View style={[styles.hero, { height: HERO_HEIGHT + insets.top + logoHeight }]}>
      <FieldThumbnail
        field={field}
        padding={{
          top: insets.top + spacing.xxl,
          bottom: CAPTION_HEIGHT + logoHeight,
          left: 68,
          right: 68,
        }}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" style={styles.gradient}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.darkSurface} stopOpacity={0.55} />
              <Stop offset="0.25" stopColor={colors.darkSurface} stopOpacity={0} />
              <Stop offset="0.5" stopColor={colors.darkSurface} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.darkSurface} stopOpacity={0.95} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </FieldThumbnail>
      <Row align="flex-end" style={{ paddingBottom: logoHeight }}>
        <Column flex={1} style={styles.caption}>
          <AppText
            role="heading"
            variant={field.name.length > MAX_DISPLAY_NAME_LENGTH ? 'heading' : 'display'}
            color="textOnDark"
            numberOfLines={2}
          >
            {field.name}
          </AppText>
          <AppText color="textOnDark">{regionName ? `${area} · ${regionName}` : area}</AppText>
        </Column>
        <IconButton
          icon={Info}
          label="Imagery sources"
          variant="onDark"
          onPress={() => setIsSourcesSheetOpen(true)}
        />
      </Row>
      {isSourcesSheetOpen && <ImagerySourcesSheet onClose={() => setIsSourcesSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', backgroundColor: colors.primaryStrong },
  gradient: { position: 'absolute', pointerEvents: 'none' },
  caption: { paddingLeft: SCREEN_MARGIN, paddingBottom: spacing.md },
});
