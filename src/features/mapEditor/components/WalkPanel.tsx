import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Satellite from 'lucide-react-native/icons/satellite';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, IconButton, Notice, Row, showErrorToast, Tag } from '@/components/ui';
import { useDevice } from '@/hooks/useDependencies';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { LocationFix } from '@/platform/location';
import { spacing } from '@/theme';
import { formatLength } from '@domain/format/units';
import { computePathLengthMeters } from '@domain/geo/polygon';
import { computeDistanceMeters, type Position } from '@domain/geo/position';
import { finishWalk } from '@domain/walk/finishWalk';
import { listWalkedPositions } from '@domain/walk/removeJumps';
import {
  appendFix,
  MAX_TRACK_POINT_COUNT,
  MAX_WALK_ACCURACY_METERS,
  trimTrack,
} from '@domain/walk/track';

import type { DraftController } from '../hooks/useDraft';
import type { DrawingController } from '../hooks/useDrawing';
import type { CameraController } from '../hooks/useEditorCamera';
import { useWalkRecorder } from '../hooks/useWalkRecorder';
import { ShapeFigures } from './ShapeFigures';

const WALK_ZOOM = 16;
const RECENTER_DISTANCE_METERS = 90;

function AccuracyTag({ accuracyMeters }: { accuracyMeters: number | null }) {
  const unitSystem = useUnitSystem();
  if (accuracyMeters === null) return <Tag label="Waiting for GPS" icon={Satellite} tone="amber" />;

  const accuracy = `±${formatLength(accuracyMeters, unitSystem)}`;
  return accuracyMeters > MAX_WALK_ACCURACY_METERS ? (
    <Tag label={`Weak GPS ${accuracy}`} icon={Satellite} tone="amber" />
  ) : (
    <Tag label={`GPS ${accuracy}`} icon={Satellite} />
  );
}

function LocationDeniedPanel({ extraAction }: { extraAction: ReactNode }) {
  const { permissions } = useDevice();
  return (
    <>
      <Notice
        tone="amber"
        icon={MapPinOff}
        title="Location access is off"
        message="Wildacre needs your position to record the boundary."
      />
      <Row gap="md">
        <ActionButton
          label="Open Settings"
          variant={extraAction ? 'outline' : 'primary'}
          onPress={() => void permissions.openSettings().catch(showErrorToast)}
          style={styles.action}
        />
        {extraAction}
      </Row>
    </>
  );
}

interface WalkPanelProps {
  editor: DraftController;
  drawing: DrawingController;
  camera: CameraController;
}

export function WalkPanel({ editor, drawing, camera }: WalkPanelProps) {
  const { shape } = editor;
  const { track } = editor.draft;
  const walkedPositions = useMemo(() => listWalkedPositions(track), [track]);
  const cameraCenterRef = useRef<Position>(null);
  const { isDenied, isRecording, accuracyMeters, toggleRecording } = useWalkRecorder(handleFix);

  function handleFix(fix: LocationFix) {
    editor.transformDraft(current => ({ ...current, track: appendFix(current.track, fix) }));

    const center = walkedPositions.at(-1) ?? fix.position;
    const previousCenter = cameraCenterRef.current;
    if (
      previousCenter &&
      computeDistanceMeters(previousCenter, center) < RECENTER_DISTANCE_METERS
    ) {
      return;
    }
    cameraCenterRef.current = center;
    camera.moveCamera({ center, zoom: WALK_ZOOM });
  }

  function handleToggle() {
    camera.enableLocation();
    toggleRecording();
  }

  function handleFinish() {
    drawing.replaceShape(finishWalk(track));
    editor.updateDraft({ mode: 'draw' });
    camera.showPolygon(shape?.polygon ?? null);
  }

  const finishButton = (
    <ActionButton
      label="Finish"
      icon={Check}
      isDisabled={!shape}
      onPress={handleFinish}
      style={styles.action}
    />
  );
  if (isDenied) return <LocationDeniedPanel extraAction={shape && finishButton} />;

  const hasStarted = isRecording || track.length > 0;
  return (
    <>
      <Row>
        <Row wrap flex={1} gap="sm">
          {hasStarted && (
            <Tag
              label={isRecording ? 'Recording' : 'Paused'}
              tone={isRecording ? 'red' : 'neutral'}
            />
          )}
          <AccuracyTag accuracyMeters={accuracyMeters} />
        </Row>
        {track.length > 0 && (
          <IconButton
            icon={Undo2}
            label="Undo the last steps"
            variant="tint"
            size={36}
            onPress={() => editor.updateDraft({ track: trimTrack(track) })}
            style={styles.undoButton}
          />
        )}
      </Row>
      <ShapeFigures
        areaHa={shape?.walkWarning ? undefined : shape?.areaHa}
        lengthLabel="Walked"
        lengthMeters={hasStarted ? computePathLengthMeters(walkedPositions) : undefined}
      />
      {track.length >= MAX_TRACK_POINT_COUNT && (
        <Notice tone="amber" message="This walk can’t get any longer. Finish, and draw the rest." />
      )}
      {hasStarted ? (
        <Row gap="md">
          <ActionButton
            label={isRecording ? 'Pause' : 'Resume'}
            icon={isRecording ? Pause : Play}
            variant="outline"
            onPress={handleToggle}
            style={styles.action}
          />
          {finishButton}
        </Row>
      ) : (
        <ActionButton label="Start walking" icon={Footprints} onPress={handleToggle} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  undoButton: { marginVertical: -spacing.md, marginRight: -spacing.xs },
  action: { flexGrow: 1, flexShrink: 1 },
});
