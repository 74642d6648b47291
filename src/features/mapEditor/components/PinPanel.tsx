import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { IconButton, Row } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { buildDraftPolygon, PIN_RADII_METERS } from '@domain/fields/fieldDraft';
import { formatLength } from '@domain/format/units';

import type { DraftController } from '../hooks/useDraft';
import type { CameraController } from '../hooks/useEditorCamera';
import { ContinueButton } from './ContinueButton';
import { ShapeFigures } from './ShapeFigures';

const LAST_STEP_INDEX = PIN_RADII_METERS.length - 1;

interface PinPanelProps {
  editor: DraftController;
  camera: CameraController;
  onContinue: () => void;
}

export function PinPanel({ editor, camera, onContinue }: PinPanelProps) {
  const unitSystem = useUnitSystem();
  const { draft, shape } = editor;
  const radiusMeters = editor.visibleDraft.pinRadiusMeters;
  const stepIndex = PIN_RADII_METERS.indexOf(draft.pinRadiusMeters);
  const getRadiusChanges = (index: number) => ({
    pinRadiusMeters: PIN_RADII_METERS[index] ?? radiusMeters,
  });

  function selectStep(index: number) {
    editor.updateDraft(getRadiusChanges(index));
    camera.showPolygon(buildDraftPolygon({ ...draft, ...getRadiusChanges(index) }));
  }

  return (
    <>
      <ShapeFigures areaHa={shape?.areaHa} lengthLabel="Radius" lengthMeters={radiusMeters} />
      <Row gap="xs" style={styles.radiusControl}>
        <IconButton
          icon={Minus}
          label="Smaller radius"
          variant="tint"
          size={36}
          isDisabled={stepIndex === 0}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <Slider
          accessibilityLabel="Radius"
          aria-valuetext={formatLength(radiusMeters, unitSystem)}
          value={stepIndex}
          step={1}
          maximumValue={LAST_STEP_INDEX}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.chipBorder}
          thumbTintColor={colors.primary}
          onValueChange={index => editor.previewChanges(getRadiusChanges(index))}
          onSlidingComplete={selectStep}
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          label="Larger radius"
          variant="tint"
          size={36}
          isDisabled={stepIndex === LAST_STEP_INDEX}
          onPress={() => selectStep(stepIndex + 1)}
        />
      </Row>
      <ContinueButton shape={shape} onPress={onContinue} />
    </>
  );
}

const styles = StyleSheet.create({
  radiusControl: { marginHorizontal: -spacing.xs, marginVertical: -spacing.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
