import List from 'lucide-react-native/icons/list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { BarList } from '@/components/charts';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { ActionButton, AppText, Column, Divider, Row, Tag, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radii, spacing } from '@/theme';
import { formatCount, formatNumber } from '@domain/format/numbers';
import type { Position } from '@domain/geo/position';
import { sumValues } from '@domain/math';
import {
  CONSERVATION_STATUS_LABELS,
  isAtRisk,
  SPECIES_GROUP_LABELS,
  type NearbySpecies,
} from '@domain/species/species';
import { getDisplayName } from '@domain/species/speciesNames';

import { RowSection } from '../components/DetailSection';
import type { KindViews, PayloadProps } from './kindViews';

type Props = PayloadProps<'occurrences'>;

const CARD_SPECIES_COUNT = 3;
const CARD_GROUP_COUNT = 3;
const DETAIL_AT_RISK_COUNT = 15;
const DETAIL_COMMON_COUNT = 5;

function AtRiskTag({ payload: { atRiskSpecies } }: Props) {
  if (atRiskSpecies.length === 0) return null;
  return <Tag tone="red" icon={TriangleAlert} label={`${atRiskSpecies.length} at risk`} />;
}

function SpeciesRow({ species, position }: { species: NearbySpecies; position: Position }) {
  const navigation = useAppNavigation();
  const { scientificName, group, conservationStatus } = species;
  return (
    <Touchable onPress={() => navigation.navigate('SpeciesProfile', { scientificName, position })}>
      <Row gap="md" style={styles.speciesRow}>
        <SpeciesPicture scientificName={scientificName} group={group} style={styles.picture} />
        <Column flex={1}>
          <AppText variant="smallStrong">{getDisplayName(species)}</AppText>
          <Row wrap justify="space-between">
            {conservationStatus && isAtRisk(conservationStatus) ? (
              <AppText variant="captionMedium" color="redText">
                {CONSERVATION_STATUS_LABELS[conservationStatus]}
              </AppText>
            ) : (
              <AppText variant="scientificSmall" color="textSecondary">
                {scientificName}
              </AppText>
            )}
            <AppText variant="caption" color="textMuted">
              {formatCount(species.recordCount, 'record')}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

/** Groups after the first `groupCount` share one bar. */
function GroupBars({ payload, groupCount }: Pick<Props, 'payload'> & { groupCount: number }) {
  const bars = payload.groups.slice(0, groupCount).map(({ group, speciesCount }) => ({
    label: SPECIES_GROUP_LABELS[group],
    value: speciesCount,
  }));
  const remainingCount = sumValues(
    payload.groups.slice(groupCount).map(group => group.speciesCount),
  );
  if (remainingCount > 0) bars.push({ label: 'All others', value: remainingCount });
  if (bars.length === 0) return null;
  return <BarList bars={bars.map(bar => ({ ...bar, valueLabel: formatNumber(bar.value) }))} />;
}

function AtRiskAndGroups({ payload, field }: Props) {
  return (
    <>
      {payload.atRiskSpecies.length > 0 && (
        <Column>
          {payload.atRiskSpecies.slice(0, CARD_SPECIES_COUNT).map(species => (
            <Fragment key={species.id}>
              <SpeciesRow species={species} position={field.centroid} />
              <Divider />
            </Fragment>
          ))}
        </Column>
      )}
      <GroupBars payload={payload} groupCount={CARD_GROUP_COUNT} />
    </>
  );
}

function AllGroups({ payload, field }: Props) {
  const navigation = useAppNavigation();
  if (payload.speciesCount === 0) return null;
  return (
    <>
      <GroupBars payload={payload} groupCount={payload.groups.length} />
      <ActionButton
        label={`See all ${formatNumber(payload.speciesCount)} species`}
        icon={List}
        onPress={() => navigation.navigate('FieldSpecies', { fieldId: field.id })}
      />
    </>
  );
}

function SpeciesSections({ payload: { atRiskSpecies, commonSpecies }, field }: Props) {
  const renderRow = (species: NearbySpecies) => (
    <SpeciesRow key={species.id} species={species} position={field.centroid} />
  );
  const atRiskRows = atRiskSpecies.slice(0, DETAIL_AT_RISK_COUNT).map(renderRow);
  const isTruncated = atRiskRows.length < atRiskSpecies.length;
  return (
    <>
      {atRiskRows.length > 0 && (
        <RowSection
          title="At risk"
          caption={
            isTruncated
              ? `${atRiskRows.length} of ${atRiskSpecies.length}`
              : 'Most threatened first'
          }
        >
          {atRiskRows}
        </RowSection>
      )}
      {commonSpecies.length > 0 && (
        <RowSection title="Most often recorded">
          {commonSpecies.slice(0, DETAIL_COMMON_COUNT).map(renderRow)}
        </RowSection>
      )}
    </>
  );
}

export const OCCURRENCE_VIEWS: KindViews<'occurrences'> = {
  HeadlineTag: AtRiskTag,
  CardGraphic: AtRiskAndGroups,
  DetailGraphic: AllGroups,
  Sections: SpeciesSections,
};

const styles = StyleSheet.create({
  speciesRow: { paddingVertical: spacing.sm },
  picture: { width: 44, height: 44, borderRadius: radii.control },
});
