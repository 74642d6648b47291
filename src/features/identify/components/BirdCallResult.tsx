import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { SpeciesStatusTags } from '@/components/species/SpeciesStatusTags';
import { AppText, Column, Row, Tag, Touchable } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';
import { MAX_BIRD_CALL_DURATION_MS } from '@domain/identification/contracts';
import { getDisplayName } from '@domain/species/speciesNames';

import { CandidateRow } from './CandidateRow';
import { ConfirmSpeciesButton } from './ConfirmSpeciesButton';
import { FooterButton } from './FooterButton';
import { ResultLayout } from './ResultLayout';
import type { ResultProps } from './resultProps';
import { SpeciesProfileSection } from './SpeciesProfileSection';

export function BirdCallResult({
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
  const isTruncated = (subject.media.durationMs ?? 0) > MAX_BIRD_CALL_DURATION_MS;
  const selectionTags = (
    <Column gap="sm">
      <SpeciesStatusTags
        conservationStatus={selectedCandidate.species.conservationStatus}
        regionalStatus={selectedCandidate.regionalStatus}
      />
      {isNewSpecies && (
        <Row>
          <Tag label="New to your Field Dex" tone="gold" icon={Sparkles} />
        </Row>
      )}
    </Column>
  );

  return (
    <ResultLayout
      subject={subject}
      title={getDisplayName(selectedCandidate.species)}
      footer={
        <>
          <FooterButton label="None of these" variant="outline" onPress={onReject} />
          <ConfirmSpeciesButton
            label="Confirm"
            isCompact
            points={points}
            isSaving={isSaving}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Column>
        <AppText variant="title" role="heading">
          Which bird did you hear?
        </AppText>
        <AppText color="textSecondary">
          The closest matches from BirdNET{isTruncated && ', in the first 30 seconds'}.
        </AppText>
      </Column>
      <Column role="radiogroup" gap="sm">
        {result.candidates.map(candidate => {
          const isSelected = candidate === selectedCandidate;
          const RadioIcon = isSelected ? CircleCheck : Circle;
          return (
            <Touchable
              key={candidate.species.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(candidate)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <CandidateRow
                candidate={candidate}
                trailing={
                  <RadioIcon size={24} color={isSelected ? colors.primary : colors.inputBorder} />
                }
              />
              {isSelected && selectionTags}
            </Touchable>
          );
        })}
      </Column>
      <SpeciesProfileSection
        scientificName={selectedCandidate.species.scientificName}
        onOpenProfile={onOpenProfile}
      />
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.primary },
});
