import type { Feature } from 'geojson';

import {
  createFeature,
  createOverlay,
  createPointFeature,
  OUTLINE_APPEARANCE,
} from '@/components/map/mapOverlays';
import { getDigitImageName } from '@/components/map/mapStyle';
import type { MapLayer, MapOverlay } from '@/platform/map';
import { colors } from '@/theme';
import type { DraftShape } from '@domain/fields/draftShape';
import type { FieldDraft } from '@domain/fields/fieldDraft';
import { wrapPosition } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';
import { listWalkedPositions } from '@domain/walk/removeJumps';

/** Beyond this, numbered discs would hide the boundary, so vertices are plain dots. */
const MAX_NUMBERED_VERTEX_COUNT = 30;
const THICK_LINE_WIDTH = 4.5;
const DASHED_LINE_WIDTH = 8;
const DIGIT_OFFSETS = { onlyDigit: 0, tensDigit: -4, unitsDigit: 3.5 };

const LINE_LAYERS: MapLayer[] = [
  {
    id: 'editor-line',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
  },
];

const DASHED_LINE_LAYERS: MapLayer[] = [
  {
    id: 'editor-dashed-line',
    type: 'line',
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'width'],
      'line-dasharray': [1, 1],
    },
  },
];

const VERTEX_LAYERS: MapLayer[] = [
  {
    id: 'vertex-halo',
    type: 'circle',
    filter: ['has', 'isActive'],
    paint: { 'circle-radius': 23, 'circle-color': colors.card, 'circle-opacity': 0.3 },
  },
  {
    id: 'vertex-disc',
    type: 'circle',
    paint: {
      'circle-radius': ['get', 'radius'],
      'circle-color': ['get', 'color'],
      'circle-stroke-color': ['get', 'strokeColor'],
      'circle-stroke-width': 2,
    },
  },
  ...Object.entries(DIGIT_OFFSETS).map(([property, offset]): MapLayer => ({
    id: `vertex-${property}`,
    type: 'symbol',
    filter: ['has', property],
    layout: {
      'icon-image': ['get', property],
      'icon-offset': [offset, 0],
      'icon-allow-overlap': true,
    },
  })),
];

function buildLineFeatures(positions: Position[], color: string, width: number): Feature[] {
  const coordinates = positions.map(position => wrapPosition(position, positions[0]?.[0]));
  if (coordinates.length < 2) return [];
  return [createFeature({ type: 'LineString', coordinates }, { color, width })];
}

function getDigitProperties(vertexNumber: number, isActive: boolean) {
  const [firstImage, secondImage] = [...String(vertexNumber)].map(digit =>
    getDigitImageName(digit, isActive ? 'light' : 'dark'),
  );
  return secondImage
    ? { tensDigit: firstImage, unitsDigit: secondImage }
    : { onlyDigit: firstImage };
}

function buildVertexFeatures(vertices: Position[], activeIndex: number): Feature[] {
  const isNumbered = vertices.length <= MAX_NUMBERED_VERTEX_COUNT;
  return vertices.map((vertex, index) => {
    const isActive = index === activeIndex;
    return createPointFeature(vertex, {
      ...(isActive
        ? { isActive, color: colors.primary, strokeColor: colors.card }
        : { color: colors.card, strokeColor: colors.primary }),
      ...(isNumbered ? { radius: 11, ...getDigitProperties(index + 1, isActive) } : { radius: 4 }),
    });
  });
}

/** The layers that the editor draws over the outline: the track, faulty edges and vertices. */
export function buildEditorOverlays(
  draft: FieldDraft,
  shape: DraftShape | null,
  selectedIndex: number | null,
): MapOverlay[] {
  const vertices = draft.mode === 'draw' ? draft.vertices : [];
  const trackPositions = draft.mode === 'walk' ? listWalkedPositions(draft.track) : [];
  const trackStart = { radius: 6, color: colors.goldOnGreen, strokeColor: colors.card };
  return [
    createOverlay('editorLines', LINE_LAYERS, [
      ...buildLineFeatures(shape ? [] : vertices, colors.card, OUTLINE_APPEARANCE.width),
      ...buildLineFeatures(trackPositions, colors.goldOnGreen, THICK_LINE_WIDTH),
      ...(shape?.crossingEdges ?? []).flatMap(edge =>
        buildLineFeatures(edge, colors.red, THICK_LINE_WIDTH),
      ),
    ]),
    createOverlay(
      'editorDashedLines',
      DASHED_LINE_LAYERS,
      (shape?.walkWarning?.edges ?? []).flatMap(edge =>
        buildLineFeatures(edge, colors.amber, DASHED_LINE_WIDTH),
      ),
    ),
    createOverlay('editorVertices', VERTEX_LAYERS, [
      ...trackPositions.slice(0, 1).map(position => createPointFeature(position, trackStart)),
      ...buildVertexFeatures(vertices, selectedIndex ?? vertices.length - 1),
    ]),
  ];
}
