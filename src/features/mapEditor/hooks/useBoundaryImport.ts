import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useDevice } from '@/hooks/useDependencies';
import {
  BOUNDARY_ERROR_MESSAGES,
  MAX_BOUNDARY_FILE_BYTES,
  parseBoundaryFile,
  type BoundaryFileResult,
} from '@domain/boundary';
import { fieldNameSchema } from '@domain/fields/fieldContracts';
import type { Polygon } from '@domain/geo/polygon';
import { encodePolygon } from '@domain/geo/polygonEncoding';

import type { DraftController } from './useDraft';

interface PolygonSource {
  fileName: string;
  bytes: Uint8Array;
  polygonIndex: number;
}
type Selection = PolygonSource & { result: BoundaryFileResult };

const UNREADABLE_FILE_MESSAGE =
  'This file couldn’t be opened. Save it to your phone and try again.';
const NO_BOUNDARY_HINT =
  'Export an area as GeoJSON or KML. Points, lines and shapefiles can’t be used.';

function describeRefusal(result: BoundaryFileResult | undefined) {
  if (!result || result.ok) return null;
  const message = BOUNDARY_ERROR_MESSAGES[result.errorCode];
  return result.errorCode === 'no_boundary'
    ? { title: message, message: NO_BOUNDARY_HINT }
    : { message };
}

/** Returns the name in the file, unless it is a program's default or was decoded with errors. */
function suggestName(result: BoundaryFileResult | undefined): string {
  const name = fieldNameSchema.safeParse(result?.ok && result.name).data ?? '';
  return /^untitled|\uFFFD/i.test(name) ? '' : name;
}

async function readPolygon(source: PolygonSource): Promise<Selection> {
  // Parsing blocks the JavaScript thread, so the progress indicator renders first.
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  return { ...source, result: parseBoundaryFile(source.bytes, source.polygonIndex) };
}

/** Upload mode: picks a file and steps through its polygons. */
export function useBoundaryImport(
  { draft, updateDraft }: DraftController,
  onImported: (polygon: Polygon) => void,
) {
  const { documentPicker } = useDevice();
  const [selection, setSelection] = useState<Selection | null>(null);
  const result = selection?.result;

  async function pickFile(): Promise<Selection | null> {
    const document = await documentPicker.pickDocument();
    if (!document) return null;
    const source = { fileName: document.name, polygonIndex: 0 };
    if ((document.sizeBytes ?? 0) <= MAX_BOUNDARY_FILE_BYTES) {
      return readPolygon({ ...source, bytes: await document.readBytes() });
    }
    return {
      ...source,
      bytes: new Uint8Array(),
      result: { ok: false, errorCode: 'file_too_large' },
    };
  }

  function applySelection(next: Selection) {
    const polygon = next.result.ok ? next.result.boundary.polygon : null;
    const hasTypedName = draft.name !== '' && draft.name !== suggestName(result);
    setSelection(next);
    updateDraft({
      upload: polygon && { fileName: next.fileName, encodedPolygon: encodePolygon(polygon) },
      name: hasTypedName || !draft.isNewField ? draft.name : suggestName(next.result),
    });
    if (polygon) onImported(polygon);
  }

  const readMutation = useMutation({
    mutationFn: (source: PolygonSource | null) => (source ? readPolygon(source) : pickFile()),
    onSuccess: next => next && applySelection(next),
  });

  return {
    fileName: selection?.fileName ?? draft.upload?.fileName ?? null,
    polygonIndex: selection?.polygonIndex ?? 0,
    hasMorePolygons: result?.hasMorePolygons ?? false,
    errorText: readMutation.isError
      ? { message: UNREADABLE_FILE_MESSAGE }
      : describeRefusal(result),
    isReading: readMutation.isPending,
    chooseFile: () => readMutation.mutate(null),
    readNextPolygon: () => {
      if (selection)
        readMutation.mutate({ ...selection, polygonIndex: selection.polygonIndex + 1 });
    },
  };
}
export type ImportController = ReturnType<typeof useBoundaryImport>;
