import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Image, Linking, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useDependencies } from '@/hooks/useDependencies';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import mapImages from '@assets/mapImages.json';

import { AppText, OptionSheet, showErrorToast, Tag, Touchable } from '../ui';

/** The wordmark that Mapbox's terms require on its imagery. Renders nothing for other imagery. */
export function MapboxLogo() {
  if (!useDependencies().satelliteImagery.requiresMapboxLogo) return null;
  return <Image alt="Mapbox" source={{ uri: mapImages.mapboxLogo }} style={styles.logo} />;
}

/** The credit line below a list of thumbnails, which are buttons and so cannot contain one. */
export function ImageryCredit() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { attributions } = useDependencies().satelliteImagery;
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.credit}>
        <AppText variant="caption" color="textMuted" align="center">
          {attributions.map(({ label }) => label).join(' · ')}
        </AppText>
      </Touchable>
      {isSheetOpen && <ImagerySourcesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function ImagerySourcesSheet({ onClose }: { onClose: () => void }) {
  const options = useDependencies().satelliteImagery.attributions.map(({ label, url }) => ({
    label,
    icon: ExternalLink,
    onSelect: () => void Linking.openURL(url).catch(showErrorToast),
  }));
  return <OptionSheet title="Imagery sources" options={options} onClose={onClose} />;
}

export function ImageryAttribution({ style }: { style?: StyleProp<ViewStyle> }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Imagery sources"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, style]}
      >
        <MapboxLogo />
        <Tag label="Imagery" icon={Info} tone="dark" />
      </Touchable>
      {isSheetOpen && <ImagerySourcesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, height: MIN_TOUCH_SIZE },
  credit: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  logo: { width: 80, height: 18 },
});
