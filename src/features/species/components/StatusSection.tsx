import {
  getConservationAppearance,
  NATIVE_STATUS_APPEARANCES,
} from '@/components/species/statusAppearances';
import { AppText, Card, Column, Divider, IconTile, ListRow, SectionHeader } from '@/components/ui';
import type { NativeStatus } from '@domain/species/nativeStatus';
import type { ConservationStatus } from '@domain/species/species';
import type { SpeciesProfile } from '@domain/species/speciesProfile';
import { formatConservationStatus, formatRegionalStatus } from '@domain/species/statusLabels';

const NATIVE_STATUS_EXPLANATIONS: Record<NativeStatus, string> = {
  native: 'This region is part of its natural range.',
  likely_native: 'It’s recorded nearby and isn’t on the country’s list of introduced species.',
  introduced: 'People brought it here. It isn’t listed as invasive.',
  invasive:
    'The country’s register lists it as harmful in the wild. Some common crops are listed too, so ask locally before you remove it.',
  unknown: 'The checklists don’t cover it here, or they disagree.',
};

const CONSERVATION_EXPLANATIONS: Record<ConservationStatus, string> = {
  DD: 'Too little is known to judge its risk.',
  LC: 'Of least concern worldwide. It may still be rare or protected near you.',
  NT: 'Close to being at risk of extinction.',
  VU: 'At high risk of extinction in the wild.',
  EN: 'At very high risk of extinction in the wild.',
  CR: 'At extremely high risk of extinction in the wild.',
  EW: 'Survives only in cultivation or captivity.',
  EX: 'No living individuals are known.',
};

export function StatusSection({ profile }: { profile: SpeciesProfile }) {
  const { regionalStatus, conservationStatus } = profile;
  return (
    <Column gap="sm">
      <SectionHeader title="Status" />
      <Card padding="rows">
        {regionalStatus && (
          <>
            <ListRow
              title={formatRegionalStatus(regionalStatus)}
              subtitle={NATIVE_STATUS_EXPLANATIONS[regionalStatus.nativeStatus]}
              leading={<IconTile {...NATIVE_STATUS_APPEARANCES[regionalStatus.nativeStatus]} />}
            />
            <Divider />
          </>
        )}
        <ListRow
          title={formatConservationStatus(conservationStatus)}
          subtitle={
            conservationStatus
              ? CONSERVATION_EXPLANATIONS[conservationStatus]
              : 'We have no reliable assessment, so we can’t say whether it’s at risk.'
          }
          leading={<IconTile {...getConservationAppearance(conservationStatus)} />}
        />
      </Card>
      <AppText variant="caption" color="textMuted">
        From the IUCN Red List (global), Kew’s World Checklist of Vascular Plants (CC BY 4.0) and
        the Global Register of Introduced and Invasive Species, through GBIF.
      </AppText>
    </Column>
  );
}
