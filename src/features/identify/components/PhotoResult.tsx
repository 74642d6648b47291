import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { SpeciesStatusTags } from '@/components/species/SpeciesStatusTags';
import { AppText, Card, Column, Notice, Row, SectionHeader, Tag, Touchable } from '@/components/ui';
import { colors, SCREEN_MARGIN, spacing } from '@/theme';
import { isUncertain } from '@domain/identification/identification';
import { getSightingDetails } from '@domain/journal/sightingDetails';
import { getDisplayName } from '@domain/species/speciesNames';

import { CandidateRow } from './CandidateRow';
import { ConfidenceGauge } from './ConfidenceGauge';
import { ConfirmSpeciesButton } from './ConfirmSpeciesButton';
import { FooterButton } from './FooterButton';
import { PlantHealthCard } from './PlantHealthCard';
import { ResultLayout } from './ResultLayout';
import type { ResultProps } from './resultProps';
import { SpeciesProfileSection } from './SpeciesProfileSection';

export function PhotoResult({
  subject,
  result,
  selectedCandidate,
  points,
  isNewSpecies,
  isSaving,
  onSelect,
  onOpenProfile,
  onConfirm,
  onReject,
}: ResultProps) {
  const { species, confidence, regionalStatus, health, correctedFrom } = getSightingDetails(
    result,
    selectedCandidate,
  );
  const { scientificName } = species;
  const otherCandidates = result.candidates.filter(candidate => candidate !== selectedCandidate);

  return (
    <ResultLayout
      // A newly selected candidate starts at the top of the page.
      key={scientificName}
      subject={subject}
      title={getDisplayName(species)}
      heroOverlay={
        isNewSpecies && (
          <Tag label="New to your Field Dex" tone="gold" icon={Sparkles} style={styles.newTag} />
        )
      }
      footer={
        <>
          <FooterButton label="Wrong ID" variant="outline" onPress={onReject} />
          <ConfirmSpeciesButton
            label="Save"
            points={points}
            isSaving={isSaving}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Column gap="md">
        <Row gap="md">
          <Touchable
            accessibilityHint="Opens the species profile"
            onPress={onOpenProfile}
            style={styles.names}
          >
            <AppText variant="title">{getDisplayName(species)}</AppText>
            {species.commonName !== null && (
              <AppText variant="scientific" color="textSecondary">
                {scientificName}
              </AppText>
            )}
          </Touchable>
          <ConfidenceGauge confidence={confidence} />
        </Row>
        <SpeciesStatusTags
          conservationStatus={species.conservationStatus}
          regionalStatus={regionalStatus}
        />
        {correctedFrom !== null && (
          <Notice icon={PencilLine} message={`Corrected from ${correctedFrom}.`} />
        )}
        {isUncertain(confidence) && (
          <Notice tone="amber" message="We’re not sure about this one. Check it before you save." />
        )}
        {health !== null && species.group === 'plants' && (
          <PlantHealthCard health={health} note={result.healthNote} />
        )}
      </Column>
      {otherCandidates.length > 0 && (
        <Column gap="sm">
          <SectionHeader title="Could also be" />
          {otherCandidates.map(candidate => (
            <Card
              key={candidate.species.id}
              onPress={() => onSelect(candidate)}
              style={styles.candidateCard}
            >
              <CandidateRow
                candidate={candidate}
                trailing={<ChevronRight size={20} color={colors.textMuted} />}
              />
            </Card>
          ))}
        </Column>
      )}
      <SpeciesProfileSection scientificName={scientificName} onOpenProfile={onOpenProfile} />
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  newTag: { position: 'absolute', left: SCREEN_MARGIN, bottom: spacing.x3l, minHeight: 28 },
  names: { flex: 1 },
  candidateCard: { padding: spacing.sm, paddingRight: spacing.md },
});
