import { BarList, DonutChart } from '@/components/charts';
import { AppText } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { chartColors, colors } from '@/theme';
import { formatShare } from '@domain/format/numbers';
import { formatArea } from '@domain/format/units';
import { computeCoverShare, NATURAL_COVER } from '@domain/snapshots/coverShare';
import type { CoverClass } from '@domain/snapshots/payloads';
import { COVER_CLASS_LABELS } from '@domain/snapshots/presentation/landcover';

import { DetailSection } from '../components/DetailSection';
import type { KindViews, PayloadProps } from './kindViews';

const COVER_CLASS_COLORS: Record<CoverClass, string> = {
  crop: colors.gold,
  pasture: chartColors.yellow,
  grassland: colors.primaryMuted,
  shrub: chartColors.shrub,
  tree: colors.primaryStrong,
  wetland: colors.blue,
  garden: chartColors.leaf,
  built: chartColors.gray,
  bare: chartColors.sand,
  water: colors.blueText,
  snow: colors.blueTint,
};

function CoverDonut({ payload: { classes } }: PayloadProps<'landcover'>) {
  const segments = classes.map(({ coverClass, share }) => ({
    label: COVER_CLASS_LABELS[coverClass],
    color: COVER_CLASS_COLORS[coverClass],
    share,
  }));
  return (
    <DonutChart segments={segments}>
      <AppText variant="title" maxFontSizeMultiplier={1}>
        {formatShare(computeCoverShare(classes, NATURAL_COVER))}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
        natural
      </AppText>
    </DonutChart>
  );
}

function CoverAreas({ payload, field }: PayloadProps<'landcover'>) {
  const unitSystem = useUnitSystem();
  const bars = payload.classes.map(({ coverClass, share }) => ({
    label: COVER_CLASS_LABELS[coverClass],
    value: share,
    valueLabel: formatArea(share * field.areaHa, unitSystem),
  }));
  return (
    <DetailSection title="Area by cover">
      <BarList bars={bars} />
    </DetailSection>
  );
}

export const LANDCOVER_VIEWS: KindViews<'landcover'> = {
  CardGraphic: CoverDonut,
  DetailGraphic: CoverDonut,
  Sections: CoverAreas,
};
