import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Satellite from 'lucide-react-native/icons/satellite';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { ActionButton, Column, Notice, Row } from '@/components/ui';
import { BOUNDARY_ERROR_MESSAGES } from '@domain/boundary';
import type { DraftShape } from '@domain/fields/draftShape';

import type { DrawingController } from '../hooks/useDrawing';
import { ContinueButton } from './ContinueButton';
import { ShapeFigures } from './ShapeFigures';

const DRAWING_ERROR_MESSAGES = {
  ...BOUNDARY_ERROR_MESSAGES,
  self_intersection: 'The red edges cross. Move a corner.',
};

const WALK_WARNING_TEXTS = {
  jump: {
    title: 'GPS jumped on this walk',
    message: 'The area may be wrong. Check the corners on both sides of the dashes.',
  },
  gap: {
    title: 'GPS missed part of the edge',
    message: 'The dashed parts are guesses, so the area may be wrong. Check them.',
  },
  small_area: {
    title: 'This plot is small for GPS',
    message: 'Being a few steps off changes its area. Check each corner.',
  },
};

function ShapeSummary({ shape }: { shape: DraftShape | null }) {
  if (shape?.errorCode) {
    return (
      <Notice tone="red" icon={CircleAlert} message={DRAWING_ERROR_MESSAGES[shape.errorCode]} />
    );
  }
  if (shape?.walkWarning) {
    return (
      <Notice tone="amber" icon={Satellite} {...WALK_WARNING_TEXTS[shape.walkWarning.cause]} />
    );
  }
  return (
    <ShapeFigures
      areaHa={shape?.areaHa}
      lengthLabel="Perimeter"
      lengthMeters={shape?.perimeterMeters}
    />
  );
}

interface DrawPanelProps {
  shape: DraftShape | null;
  drawing: DrawingController;
  onContinue: () => void;
}

export function DrawPanel({ shape, drawing, onContinue }: DrawPanelProps) {
  return (
    <>
      <ShapeSummary shape={shape} />
      <Row gap="md">
        {drawing.selectedIndex === null ? (
          <ActionButton
            label="Undo"
            icon={Undo2}
            variant="outline"
            isDisabled={!drawing.canUndo}
            onPress={drawing.undoChange}
          />
        ) : (
          <ActionButton
            label="Remove"
            accessibilityLabel={`Remove corner ${drawing.selectedIndex + 1}`}
            icon={Trash}
            variant="outline"
            onPress={drawing.removeSelectedVertex}
          />
        )}
        {shape?.walkWarning && !shape.errorCode ? (
          <Column flex={1}>
            <ActionButton label="Looks right" onPress={drawing.dismissWalkWarning} />
          </Column>
        ) : (
          <ContinueButton shape={shape} onPress={onContinue} />
        )}
      </Row>
    </>
  );
}
