import { formatNumber } from '../../format/numbers';
import type { PayloadByKind, Pollutant } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

export const POLLUTANT_LABELS: Record<Pollutant, string> = {
  pm2_5: 'Fine particles (PM2.5)',
  pm10: 'Dust (PM10)',
  ozone: 'Ozone',
  nitrogen_dioxide: 'Nitrogen dioxide',
  sulphur_dioxide: 'Sulfur dioxide',
  carbon_monoxide: 'Carbon monoxide',
};

const HAZARDOUS_CATEGORY = {
  maxAqi: 500,
  label: 'Hazardous',
  guidance: 'Everyone should avoid outdoor activity.',
};

/** The US EPA categories, ascending. */
export const AQI_CATEGORIES = [
  { maxAqi: 50, label: 'Good', guidance: 'A good day for anyone to work outside.' },
  {
    maxAqi: 100,
    label: 'Moderate',
    guidance: 'Unusually sensitive people should shorten heavy outdoor work.',
  },
  {
    maxAqi: 150,
    label: 'Unhealthy for sensitive groups',
    guidance:
      'Children, older adults and people with heart or lung disease should cut back on heavy outdoor work.',
  },
  {
    maxAqi: 200,
    label: 'Unhealthy',
    guidance: 'Sensitive groups should avoid heavy outdoor work. Everyone else should cut back.',
  },
  {
    maxAqi: 300,
    label: 'Very unhealthy',
    guidance: 'Sensitive groups should stay indoors. Everyone else should avoid heavy work.',
  },
  HAZARDOUS_CATEGORY,
];

export function getAqiCategory(usAqi: number) {
  // Wildfire smoke can push the index above 500.
  return AQI_CATEGORIES.find(({ maxAqi }) => Math.round(usAqi) <= maxAqi) ?? HAZARDOUS_CATEGORY;
}

export function summarizeAir({ usAqi, mainPollutant }: PayloadByKind['air']): SnapshotSummary {
  const { label, guidance } = getAqiCategory(usAqi);
  return {
    figure: label,
    qualifier: null,
    sentence: guidance,
    facts: buildFacts({
      'US air quality index': formatNumber(usAqi),
      'Main pollutant': POLLUTANT_LABELS[mainPollutant],
    }),
  };
}
