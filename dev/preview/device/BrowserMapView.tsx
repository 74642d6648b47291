import type * as MapLibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  CAMERA_ANIMATION_MS,
  MAP_IMAGE_PIXEL_RATIO,
  MAX_MAP_ZOOM,
  type MapOverlay,
  type MapViewProps,
} from '@/platform/map';

/** Loaded by a script tag of the preview page. */
declare const maplibregl: typeof MapLibre;

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

/** The native and browser libraries declare different versions of one style specification. */
function buildStyle({ mapStyle, overlays }: MapViewProps): MapLibre.StyleSpecification {
  const sources = overlays.map(({ id, data }) => [id, { type: 'geojson', data }] as const);
  const layers = overlays.flatMap(({ id, layers }) =>
    layers.map(item => ({ ...item, source: id })),
  );
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(sources) },
    layers: [...mapStyle.layers, ...layers],
  } as MapLibre.StyleSpecification;
}

function OverlayData({ map, id, data }: MapOverlay & { map: MapLibre.Map }) {
  useEffect(() => void map.getSource<MapLibre.GeoJSONSource>(id)?.setData(data), [map, id, data]);
  return null;
}

export function BrowserMapView(props: MapViewProps) {
  const { images, overlays, camera } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibre.Map | null>(null);
  const [isBusy, setIsBusy] = useState(true);
  const handlePress = useEffectEvent(props.onPress);
  const handleMoveStart = useEffectEvent(() => props.onMoveStart?.());
  const handleMoveEnd = useEffectEvent(props.onMoveEnd);

  const createMap = useEffectEvent((container: HTMLElement, elements: HTMLImageElement[]) => {
    const map = new maplibregl.Map({
      ...camera,
      container,
      style: buildStyle(props),
      maxZoom: MAX_MAP_ZOOM,
      attributionControl: false,
      doubleClickZoom: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('click', event => handlePress(event.lngLat.wrap().toArray()));
    map.on('movestart', () => handleMoveStart());
    map.on('moveend', () =>
      handleMoveEnd({ center: map.getCenter().toArray(), zoom: map.getZoom() }),
    );
    map.on('render', () => setIsBusy(true));
    map.on('idle', () => setIsBusy(false));
    map.on('style.load', () => {
      for (const element of elements) {
        map.addImage(element.id, element, { pixelRatio: MAP_IMAGE_PIXEL_RATIO });
      }
      setLoadedMap(map);
    });
    return map;
  });

  useEffect(() => {
    const mapPromise = Promise.all(
      Object.entries(images).map(async ([id, uri]) => Object.assign(await loadImage(uri), { id })),
    ).then(elements => containerRef.current && createMap(containerRef.current, elements));
    return () => void mapPromise.then(map => map?.remove());
  }, [images]);

  useEffect(() => {
    loadedMap?.flyTo({ ...camera, duration: CAMERA_ANIMATION_MS });
  }, [loadedMap, camera]);

  return (
    <div ref={containerRef} aria-busy={isBusy} style={{ position: 'absolute', inset: 0 }}>
      {loadedMap &&
        overlays.map(overlay => <OverlayData key={overlay.id} map={loadedMap} {...overlay} />)}
    </div>
  );
}
