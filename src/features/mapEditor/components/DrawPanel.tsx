import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { ActionButton, Notice, Row } from '@/components/ui';
import { BOUNDARY_ERROR_MESSAGES } from '@domain/boundary';
import type { DraftShape } from '@domain/fields/draftShape';

import type { DrawingController } from '../hooks/useDrawing';
import { ContinueButton } from './ContinueButton';
import { ShapeFigures } from './ShapeFigures';

const DRAWING_ERROR_MESSAGES = {
  ...BOUNDARY_ERROR_MESSAGES,
  self_intersection: 'The red edges cross. Move a corner.',
};

interface DrawPanelProps {
  shape: DraftShape | null;
  drawing: DrawingController;
  onContinue: () => void;
}

export function DrawPanel({ shape, drawing, onContinue }: DrawPanelProps) {
  return (
    <>
      {shape?.errorCode ? (
        <Notice tone="red" icon={CircleAlert} message={DRAWING_ERROR_MESSAGES[shape.errorCode]} />
      ) : (
        <ShapeFigures
          areaHa={shape?.areaHa}
          lengthLabel="Perimeter"
          lengthMeters={shape?.perimeterMeters}
        />
      )}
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
        <ContinueButton shape={shape} onPress={onContinue} />
      </Row>
    </>
  );
}
