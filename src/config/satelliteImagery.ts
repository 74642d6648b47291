export interface SatelliteImagery {
  /** XYZ URL template of a raster tile that covers 256 points. */
  tileUrlTemplate: string;
  attributions: { label: string; url: string }[];
  requiresMapboxLogo: boolean;
}

export function createMapboxImagery(accessToken: string): SatelliteImagery {
  return {
    tileUrlTemplate: `https://api.mapbox.com/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90?access_token=${accessToken}`,
    attributions: [
      { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
      { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      { label: '© Maxar', url: 'https://www.maxar.com/' },
      { label: 'Improve this map', url: 'https://www.mapbox.com/map-feedback/' },
    ],
    requiresMapboxLogo: true,
  };
}
