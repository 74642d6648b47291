import { useState } from 'react';

import type { CameraTarget } from '@/components/map/SatelliteMap';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useFields } from '@/hooks/useFields';
import { buildDraftPolygon, type FieldDraft } from '@domain/fields/fieldDraft';
import { computeBounds, getOuterRing, type Polygon } from '@domain/geo/polygon';
import type { Camera } from '@domain/geo/webMercator';

/** A view 390 points wide spans about 700 m at this zoom. */
export const PARCEL_ZOOM = 15;

/** Below this zoom a touch target spans kilometers, so a press zooms in instead of editing. */
const MIN_EDITING_ZOOM = 8;
const NEIGHBORHOOD_ZOOM = 13;
const WORLD_CAMERA: CameraTarget = { center: [-75, 32], zoom: 1 };

function createPolygonTarget(polygon: Polygon): CameraTarget {
  return { bounds: computeBounds(getOuterRing(polygon)) };
}

/** Opens on the draft's shape, or else on the user's position, newest field or the world. */
export function useEditorCamera(initialDraft: FieldDraft) {
  const [newestField] = useFields();
  const [initialPolygon] = useState(() => buildDraftPolygon(initialDraft));
  const [target, setTarget] = useState(() => {
    if (initialPolygon) return createPolygonTarget(initialPolygon);
    return newestField ? { center: newestField.centroid, zoom: NEIGHBORHOOD_ZOOM } : WORLD_CAMERA;
  });
  const [locateRequest, setLocateRequest] = useState<'automatic' | 'manual' | null>(
    initialPolygon || initialDraft.mode === 'upload' ? null : 'automatic',
  );
  const [isLocationEnabled, setIsLocationEnabled] = useState(locateRequest !== null);
  const [isZoomedOut, setIsZoomedOut] = useState(target === WORLD_CAMERA);
  const location = useDeviceLocation(isLocationEnabled);

  function moveCamera(nextTarget: CameraTarget) {
    setLocateRequest(null);
    setTarget(nextTarget);
  }

  if (locateRequest && location.fix) {
    moveCamera({ center: location.fix.position, zoom: PARCEL_ZOOM });
  }

  return {
    target,
    userPosition: location.fix?.position ?? null,
    /** The progress of a press on "my location"; null when none is in progress. */
    locateStatus: locateRequest === 'manual' ? location.status : null,
    isZoomedOut,
    handleMoveEnd: ({ zoom }: Camera) => setIsZoomedOut(zoom < MIN_EDITING_ZOOM),
    moveCamera,
    showPolygon: (polygon: Polygon | null) => {
      if (polygon) moveCamera(createPolygonTarget(polygon));
    },
    enableLocation: () => setIsLocationEnabled(true),
    locateUser: () => {
      setIsLocationEnabled(true);
      setLocateRequest('manual');
    },
    cancelLocating: () => setLocateRequest(null),
  };
}
export type CameraController = ReturnType<typeof useEditorCamera>;
