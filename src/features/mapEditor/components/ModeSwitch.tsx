import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Upload from 'lucide-react-native/icons/upload';
import { StyleSheet, View } from 'react-native';

import { AppText, SegmentedControl } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, radii, spacing } from '@/theme';
import { MIN_VERTEX_COUNT } from '@domain/boundary';
import { formatCount } from '@domain/format/numbers';

import type { DraftController } from '../hooks/useDraft';

const MODE_OPTIONS = [
  { value: 'draw', label: 'Draw', icon: PenTool },
  { value: 'pin', label: 'Pin', icon: MapPin },
  { value: 'upload', label: 'Upload', icon: Upload },
  { value: 'walk', label: 'Walk', icon: Footprints },
] as const;

function getDrawingHint(vertexCount: number): string {
  if (vertexCount === 0) return 'Tap each corner of your land.';
  if (vertexCount >= MIN_VERTEX_COUNT) return 'Tap to add a corner. Drag to move it.';
  return `Add ${formatCount(MIN_VERTEX_COUNT - vertexCount, 'more corner')} to continue.`;
}

function getHint({ draft, shape }: DraftController, isZoomedOut: boolean): string | null {
  const { mode, vertices, pinCenter } = draft;
  if (isZoomedOut && (mode === 'draw' || mode === 'pin')) {
    return 'Search for your land, or tap to zoom in.';
  }
  switch (mode) {
    case 'draw':
      return getDrawingHint(vertices.length);
    case 'pin':
      return pinCenter ? 'Drag the pin, or tap to move it.' : 'Tap the middle of your land.';
    case 'upload':
      return null;
    case 'walk':
      if (!shape) return 'Walk the edge with this screen open.';
      return shape.walkWarning
        ? 'GPS missed the dashed parts. Keep going.'
        : 'Finish when you’re back at the start.';
  }
}

interface ModeSwitchProps {
  editor: DraftController;
  isZoomedOut: boolean;
}

/** The four modes, and a hint that says what to do next in the current one. */
export function ModeSwitch({ editor, isZoomedOut }: ModeSwitchProps) {
  const offlineHint = useIsOnline() ? null : 'Offline: imagery may be missing.';
  const hint = [getHint(editor, isZoomedOut), offlineHint].filter(Boolean).join('\n');
  return (
    <>
      <SegmentedControl
        surface="map"
        options={MODE_OPTIONS}
        value={editor.draft.mode}
        onChange={editor.selectMode}
      />
      {hint !== '' && (
        <View style={styles.hint}>
          <AppText variant="captionMedium" color="textOnDark" align="center" aria-live="polite">
            {hint}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
