import { useState } from 'react';

import type { FieldDraft } from '@domain/fields/fieldDraft';
import { insertVertex } from '@domain/fields/insertVertex';
import type { Position } from '@domain/geo/position';

import type { DraftController } from './useDraft';

type Drawing = Pick<FieldDraft, 'vertices' | 'holes' | 'walkWarning'>;

/** The edits of Draw mode, with their undo history and the selected vertex. */
export function useDrawing({ draft, updateDraft, previewChanges }: DraftController) {
  const { vertices, holes, walkWarning } = draft;
  const [undoStack, setUndoStack] = useState<Drawing[]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function commitChanges(changes: Partial<Drawing>) {
    setUndoStack([...undoStack, { vertices, holes, walkWarning }]);
    setSelectedIndex(null);
    updateDraft(changes);
  }

  const replaceVertex = (vertexIndex: number, position: Position) => ({
    vertices: vertices.map((vertex, index) => (index === vertexIndex ? position : vertex)),
  });

  return {
    selectedIndex,
    canUndo: undoStack.length > 0,
    addVertex: (position: Position, zoom: number) => {
      const nextVertices = insertVertex(vertices, position, zoom);
      if (nextVertices !== vertices) commitChanges({ vertices: nextVertices });
    },
    toggleSelection: (index: number) => setSelectedIndex(index === selectedIndex ? null : index),
    previewMove: (index: number, position: Position) =>
      previewChanges(replaceVertex(index, position)),
    moveVertex: (index: number, position: Position) =>
      commitChanges(replaceVertex(index, position)),
    removeSelectedVertex: () =>
      commitChanges({ vertices: vertices.filter((_, index) => index !== selectedIndex) }),
    replaceShape: (shape: Omit<Drawing, 'holes'>) => commitChanges({ ...shape, holes: [] }),
    clearShape: () => commitChanges({ vertices: [], holes: [], walkWarning: null }),
    dismissWalkWarning: () => commitChanges({ walkWarning: null }),
    undoChange: () => {
      setUndoStack(undoStack.slice(0, -1));
      setSelectedIndex(null);
      updateDraft({ ...undoStack.at(-1) });
    },
  };
}
export type DrawingController = ReturnType<typeof useDrawing>;
