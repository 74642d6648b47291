import type { ComponentType } from 'react';

import type { SnapshotKind } from '@domain/snapshots/payloads';

import { AIR_VIEWS } from './air';
import { DROUGHT_VIEWS } from './drought';
import { ECOREGION_VIEWS } from './ecoregion';
import { FIRE_VIEWS } from './fire';
import type { KindViews, PayloadProps } from './kindViews';
import { LANDCOVER_VIEWS } from './landcover';
import { OCCURRENCE_VIEWS } from './occurrences';
import { SOIL_VIEWS } from './soil';
import { SOLAR_VIEWS } from './solar';
import { TERRAIN_VIEWS } from './terrain';
import { VEGETATION_VIEWS } from './vegetation';
import { WATER_VIEWS } from './water';

const VIEWS_BY_KIND: { [Kind in SnapshotKind]: KindViews<Kind> } = {
  vegetation: VEGETATION_VIEWS,
  drought: DROUGHT_VIEWS,
  fire: FIRE_VIEWS,
  occurrences: OCCURRENCE_VIEWS,
  landcover: LANDCOVER_VIEWS,
  solar: SOLAR_VIEWS,
  air: AIR_VIEWS,
  soil: SOIL_VIEWS,
  water: WATER_VIEWS,
  terrain: TERRAIN_VIEWS,
  ecoregion: ECOREGION_VIEWS,
};

interface PayloadViewProps<Kind extends SnapshotKind> extends PayloadProps<Kind> {
  kind: Kind;
  part: keyof KindViews<Kind>;
}

/** Renders the `part` that `kind` defines, if any. */
export function PayloadView<Kind extends SnapshotKind>({
  kind,
  part,
  payload,
  field,
}: PayloadViewProps<Kind>) {
  const Part: ComponentType<PayloadProps<Kind>> | undefined = VIEWS_BY_KIND[kind][part];
  return Part ? <Part payload={payload} field={field} /> : null;
}
