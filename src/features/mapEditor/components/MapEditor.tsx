import Eraser from 'lucide-react-native/icons/eraser';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, FocusedStatusBar, IconButton, Row } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, SCREEN_MARGIN, shadows, spacing } from '@/theme';
import type { FieldDraft } from '@domain/fields/fieldDraft';

import { useBoundaryImport } from '../hooks/useBoundaryImport';
import { useDraft } from '../hooks/useDraft';
import { useDrawing } from '../hooks/useDrawing';
import { useEditorCamera } from '../hooks/useEditorCamera';
import { useSaveFlow } from '../hooks/useSaveFlow';
import { DrawPanel } from './DrawPanel';
import { EditorHeader } from './EditorHeader';
import { EditorMap } from './EditorMap';
import { LocateButton } from './LocateButton';
import { ModeSwitch } from './ModeSwitch';
import { NextBoundarySheet } from './NextBoundarySheet';
import { PinPanel } from './PinPanel';
import { SaveSheet } from './SaveSheet';
import { UploadPanel } from './UploadPanel';
import { WalkPanel } from './WalkPanel';

export function MapEditor({ initialDraft }: { initialDraft: FieldDraft }) {
  const insets = useSafeAreaInsets();
  const panelSize = useLayoutSize();
  const editor = useDraft(initialDraft);
  const camera = useEditorCamera(initialDraft);
  const drawing = useDrawing(editor);
  const fileImport = useBoundaryImport(editor, camera.showPolygon);
  const { lastOutcome, openSheet, ...saveFlow } = useSaveFlow(editor, fileImport);
  const { draft, shape } = editor;

  const panels = {
    draw: <DrawPanel shape={shape} drawing={drawing} onContinue={openSheet} />,
    pin: <PinPanel editor={editor} camera={camera} onContinue={openSheet} />,
    upload: <UploadPanel shape={shape} fileImport={fileImport} onContinue={openSheet} />,
    walk: <WalkPanel editor={editor} drawing={drawing} camera={camera} />,
  };

  return (
    <Column flex={1}>
      <FocusedStatusBar background="dark" />
      <EditorMap editor={editor} drawing={drawing} camera={camera} bottomInset={panelSize.height} />
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <Column flex={1} gap="md" justify="space-between" style={styles.mapControls}>
        <EditorHeader onLocationFound={camera.moveCamera}>
          <ModeSwitch editor={editor} isZoomedOut={camera.isZoomedOut} />
        </EditorHeader>
        <Row gap="sm" style={styles.mapButtons}>
          {draft.mode === 'draw' && draft.vertices.length > 0 && (
            <IconButton
              icon={Eraser}
              label="Clear all corners"
              variant="light"
              onPress={drawing.clearShape}
            />
          )}
          <LocateButton camera={camera} />
        </Row>
      </Column>
      <Column
        gap="md"
        onLayout={panelSize.handleLayout}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {panels[draft.mode]}
      </Column>
      <SaveSheet
        editor={editor}
        isOpen={saveFlow.isSheetOpen}
        onSaved={saveFlow.handleSaved}
        onClose={saveFlow.closeSheet}
      />
      {lastOutcome && (
        <NextBoundarySheet
          outcome={lastOutcome}
          onNext={saveFlow.startNextField}
          onDone={() => saveFlow.closeEditor(lastOutcome)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { backgroundColor: colors.scrim, opacity: 0.6 },
  mapControls: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  mapButtons: { alignSelf: 'flex-end' },
  panel: {
    paddingTop: spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
