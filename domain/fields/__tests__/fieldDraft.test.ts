import { buildPolygon, buildSquareOffsets } from '@dev/samples/samplePolygons';
import { listSquareCorners, TEST_CENTER, toTestPosition } from '@test/support/boundaryFiles';
import { recordTrack, simulateWalk } from '@test/support/simulatedWalk';

import { encodePolygon } from '../../geo/polygonEncoding';
import { evaluateDraft } from '../draftShape';
import {
  createEditDraft,
  createEmptyDraft,
  fieldDraftSchema,
  PIN_RADII_METERS,
} from '../fieldDraft';
import { insertVertex } from '../insertVertex';

const CORNERS = listSquareCorners(400);
const DRAWING = createEmptyDraft('field', 'draw');
const PIN = { ...createEmptyDraft('field', 'pin'), pinCenter: TEST_CENTER };
const WALK = createEmptyDraft('field', 'walk');
const ZOOM = 15;

test('a stored draft without walkWarning parses', () => {
  expect(fieldDraftSchema.parse({ ...DRAWING, walkWarning: undefined })).toEqual(DRAWING);
});

describe('createEditDraft', () => {
  const outline = buildPolygon(TEST_CENTER, buildSquareOffsets(400), buildSquareOffsets(100));
  const draft = createEditDraft({
    id: 'field',
    name: 'Meadow',
    encodedOutline: encodePolygon(outline),
  });

  test('omits the closing vertex of the outline', () => {
    expect(draft.vertices).toHaveLength(4);
  });

  test('keeps the holes of the outline', () => {
    expect(evaluateDraft(draft)?.areaHa).toBeCloseTo(15, 3);
  });
});

describe('evaluateDraft', () => {
  test('has no shape below three vertices', () => {
    expect(evaluateDraft({ ...DRAWING, vertices: CORNERS.slice(0, 2) })).toBeNull();
  });

  test('includes the closing edge in the perimeter', () => {
    expect(evaluateDraft({ ...DRAWING, vertices: CORNERS })?.perimeterMeters).toBeCloseTo(1600, 1);
  });

  test('lists both edges of a crossing', () => {
    const vertices = [...CORNERS.slice(0, 2), ...CORNERS.slice(2).reverse()];

    expect(evaluateDraft({ ...DRAWING, vertices })?.crossingEdges).toHaveLength(2);
  });

  test('a pin covers 19.6 ha by default', () => {
    expect(evaluateDraft(PIN)?.areaHa).toBeCloseTo(19.6, 1);
  });

  test('every pin radius gives a valid boundary', () => {
    const invalidRadii = PIN_RADII_METERS.filter(
      pinRadiusMeters => evaluateDraft({ ...PIN, pinRadiusMeters })?.errorCode !== null,
    );

    expect(invalidRadii).toEqual([]);
  });

  test('reports a gap in a walk that is in progress', () => {
    const track = recordTrack(simulateWalk(buildSquareOffsets(200)).toSpliced(114, 80));

    expect(evaluateDraft({ ...WALK, track })?.walkWarning?.cause).toBe('gap');
  });

  test('does not report the closing edge of a walk that is in progress as a gap', () => {
    const track = recordTrack(simulateWalk(buildSquareOffsets(200)));

    expect(evaluateDraft({ ...WALK, track })?.walkWarning).toBeNull();
  });
});

describe('insertVertex', () => {
  test('appends a position that is away from every edge', () => {
    const position = toTestPosition([-300, 0]);

    expect(insertVertex(CORNERS, position, ZOOM).indexOf(position)).toBe(4);
  });

  test('splits the edge that was pressed', () => {
    const position = toTestPosition([0, -205]);

    expect(insertVertex(CORNERS, position, ZOOM).indexOf(position)).toBe(1);
  });

  test('ignores a press on an existing vertex', () => {
    expect(insertVertex(CORNERS, toTestPosition([-198, -198]), ZOOM)).toBe(CORNERS);
  });
});
