import { useMemo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PinMarker } from '@/components/map/mapOverlays';
import { SatelliteMap } from '@/components/map/SatelliteMap';
import { colors } from '@/theme';
import { buildDraftPolygon } from '@domain/fields/fieldDraft';
import type { Position } from '@domain/geo/position';
import type { Viewport } from '@domain/geo/webMercator';

import { buildEditorOverlays } from '../editorOverlays';
import type { DraftController } from '../hooks/useDraft';
import type { DrawingController } from '../hooks/useDrawing';
import type { CameraController } from '../hooks/useEditorCamera';
import { DragHandle } from './DragHandle';

/** Clears the controls above and the panel below. It is fixed so that neither moves the map. */
const CAMERA_PADDING = { top: 176, bottom: 256, side: 40 };
const ZOOM_STEP = 3;

interface EditorMapProps {
  editor: DraftController;
  drawing: DrawingController;
  camera: CameraController;
  bottomInset: number;
}

export function EditorMap({ editor, drawing, camera, bottomInset }: EditorMapProps) {
  const insets = useSafeAreaInsets();
  const { visibleDraft: draft, shape } = editor;
  const pinCenter = draft.mode === 'pin' ? draft.pinCenter : null;

  const cameraTarget = useMemo(() => {
    const { top, bottom, side } = CAMERA_PADDING;
    const padding = {
      top: top + insets.top,
      bottom: bottom + insets.bottom,
      left: side,
      right: side,
    };
    return { ...camera.target, padding };
  }, [camera.target, insets.top, insets.bottom]);
  const overlays = useMemo(
    () => buildEditorOverlays(draft, shape, drawing.selectedIndex),
    [draft, shape, drawing.selectedIndex],
  );
  const pins = useMemo(
    (): PinMarker[] =>
      pinCenter ? [{ id: 'pin', position: pinCenter, icon: 'map-pin', color: colors.primary }] : [],
    [pinCenter],
  );

  function handlePress(position: Position, zoom: number) {
    camera.cancelLocating();
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (camera.isZoomedOut) {
      camera.moveCamera({ center: position, zoom: zoom + ZOOM_STEP });
    } else if (draft.mode === 'draw') {
      drawing.addVertex(position, zoom);
    } else if (draft.mode === 'pin') {
      editor.updateDraft({ pinCenter: position });
      if (!pinCenter) camera.showPolygon(buildDraftPolygon({ ...draft, pinCenter: position }));
    }
  }

  function renderHandles(viewport: Viewport) {
    if (pinCenter) {
      return (
        <DragHandle
          label="Pin position"
          position={pinCenter}
          viewport={viewport}
          onDrag={position => editor.previewChanges({ pinCenter: position })}
          onDrop={position => editor.updateDraft({ pinCenter: position })}
        />
      );
    }
    if (draft.mode !== 'draw') return null;
    return draft.vertices.map((vertex, index) => (
      <DragHandle
        key={index}
        label={`Corner ${index + 1}`}
        position={vertex}
        viewport={viewport}
        onPress={() => drawing.toggleSelection(index)}
        onDrag={position => drawing.previewMove(index, position)}
        onDrop={position => drawing.moveVertex(index, position)}
      />
    ));
  }

  return (
    <SatelliteMap
      label="Satellite map for marking the boundary"
      camera={cameraTarget}
      outline={shape?.polygon}
      userPosition={camera.userPosition}
      pins={pins}
      overlays={overlays}
      bottomInset={bottomInset}
      onPress={handlePress}
      onMoveEnd={camera.handleMoveEnd}
      renderControls={renderHandles}
      style={StyleSheet.absoluteFill}
    />
  );
}
