import { ShareBar } from '@/components/charts';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { chartColors, colors } from '@/theme';
import { formatNumber } from '@domain/format/numbers';
import { formatElevation } from '@domain/format/units';
import { summarizeTerrain } from '@domain/snapshots/presentation/terrain';

import { FactSection } from '../components/DetailSection';
import { FactTiles } from '../components/FactTiles';
import type { KindViews, PayloadProps } from './kindViews';

function SlopeBar({ payload: { slopeShares } }: PayloadProps<'terrain'>) {
  return (
    <ShareBar
      segments={[
        { label: 'Level', share: slopeShares.level, color: colors.primaryMuted },
        { label: 'Gentle', share: slopeShares.gentle, color: colors.gold },
        { label: 'Steep', share: slopeShares.steep, color: chartColors.clay },
      ]}
    />
  );
}

function SlopeAndElevation({ payload, field }: PayloadProps<'terrain'>) {
  const unitSystem = useUnitSystem();
  const facts = [
    { label: 'Average elevation', value: formatElevation(payload.meanElevationMeters, unitSystem) },
    { label: 'Steepest slope', value: `${formatNumber(payload.maxSlopePercent)}%` },
  ];
  return (
    <>
      <SlopeBar payload={payload} field={field} />
      <FactTiles facts={facts} />
    </>
  );
}

function TerrainFacts({ payload }: PayloadProps<'terrain'>) {
  return <FactSection facts={summarizeTerrain(payload, useUnitSystem()).facts} />;
}

export const TERRAIN_VIEWS: KindViews<'terrain'> = {
  CardGraphic: SlopeAndElevation,
  DetailGraphic: SlopeBar,
  Sections: TerrainFacts,
};
