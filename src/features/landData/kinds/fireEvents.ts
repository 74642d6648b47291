import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import Factory from 'lucide-react-native/icons/factory';
import Flame from 'lucide-react-native/icons/flame';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import Satellite from 'lucide-react-native/icons/satellite';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { PinIconName } from '@/components/map/mapStyle';
import { colors, type Tone } from '@/theme';
import { formatNumber } from '@domain/format/numbers';
import { formatArea, type UnitSystem } from '@domain/format/units';
import type { Position } from '@domain/geo/position';
import type { PayloadByKind } from '@domain/snapshots/payloads';

type Fire = PayloadByKind['fire'];

interface FireCategory {
  label: string;
  icon: LucideIcon;
  pinIcon: PinIconName;
  color: string;
  tone: Tone;
}

const CATEGORIES = {
  active: { label: 'Wildfire', icon: Flame, pinIcon: 'flame', color: colors.red, tone: 'red' },
  inactive: {
    label: 'No longer active',
    icon: ShieldCheck,
    pinIcon: 'shield-check',
    color: colors.textMuted,
    tone: 'neutral',
  },
  prescribed: {
    label: 'Prescribed burn',
    icon: FlameKindling,
    pinIcon: 'flame-kindling',
    color: colors.blue,
    tone: 'blue',
  },
  heat: {
    label: 'Unconfirmed heat',
    icon: Satellite,
    pinIcon: 'satellite',
    color: colors.amber,
    tone: 'amber',
  },
  recurring: {
    label: 'Likely industrial',
    icon: Factory,
    pinIcon: 'factory',
    color: colors.violet,
    tone: 'violet',
  },
} satisfies Record<string, FireCategory>;

const CATEGORIES_BY_URGENCY: FireCategory[] = [
  CATEGORIES.active,
  CATEGORIES.heat,
  CATEGORIES.prescribed,
  CATEGORIES.recurring,
  CATEGORIES.inactive,
];

/** An incident or a cluster of heat detections. */
export interface FireEvent {
  id: string;
  name: string;
  category: FireCategory;
  position: Position;
  distanceMeters: number;
  bearingDegrees: number;
  details: string[];
}

function convertIncident(
  incident: NonNullable<Fire['incidents']>[number],
  unitSystem: UnitSystem,
): FireEvent {
  const { areaHa, containedPercent, discoveredAtMs } = incident;
  const details = [areaHa === null ? 'size not reported' : formatArea(areaHa, unitSystem)];
  if (containedPercent !== null) details.push(`${formatNumber(containedPercent)}% contained`);
  if (discoveredAtMs !== null) details.push(`since ${format(discoveredAtMs, 'd MMM')}`);
  const wildfireCategory = incident.isActive ? CATEGORIES.active : CATEGORIES.inactive;
  const category = incident.type === 'wildfire' ? wildfireCategory : CATEGORIES.prescribed;
  return { ...incident, category, details };
}

function convertHeatCluster(cluster: Fire['heatClusters'][number]): FireEvent {
  return {
    ...cluster,
    id: cluster.position.join(),
    name: 'Heat detected',
    category: cluster.isRecurring ? CATEGORIES.recurring : CATEGORIES.heat,
    details: [`seen ${format(cluster.lastDetectedAtMs, 'd MMM')}`],
  };
}

/** Sorts by category, most urgent first, and then by distance. */
export function listFireEvents(fire: Fire, unitSystem: UnitSystem): FireEvent[] {
  const getRank = (event: FireEvent) => CATEGORIES_BY_URGENCY.indexOf(event.category);
  return [
    ...(fire.incidents ?? []).map(incident => convertIncident(incident, unitSystem)),
    ...fire.heatClusters.map(convertHeatCluster),
  ].sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.distanceMeters - second.distanceMeters,
  );
}
