import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast, showToast } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { DexEntry } from '@domain/dex/dexEntry';
import type { Position } from '@domain/geo/position';
import type { IdentificationResult } from '@domain/identification/contracts';
import type { Candidate } from '@domain/identification/identification';

import type { IdentificationSubject } from '../hooks/useIdentification';
import { BirdCallResult } from './BirdCallResult';
import { NewSpeciesCelebration, type Discovery } from './NewSpeciesCelebration';
import { PhotoResult } from './PhotoResult';

interface CandidateReviewProps {
  subject: IdentificationSubject;
  /** Selects the region of the native status. */
  position: Position | null;
  result: IdentificationResult;
  initialCandidate: Candidate;
  /** Undefined until the Field Dex has loaded. */
  dexEntries: readonly DexEntry[] | undefined;
  saveSighting: (candidate: Candidate) => Promise<unknown>;
  onReject: () => void;
}

/** Saves the confirmed candidate of `result`. A new species then shows `NewSpeciesCelebration`. */
export function CandidateReview({
  subject,
  position,
  result,
  initialCandidate,
  dexEntries,
  saveSighting,
  onReject,
}: CandidateReviewProps) {
  const navigation = useAppNavigation();
  const [candidate, setCandidate] = useState(initialCandidate);
  const [discovery, setDiscovery] = useState<Discovery | null>(null);
  const save = useMutation({ mutationFn: saveSighting, onError: showErrorToast });

  const { species } = candidate;
  const { scientificName } = species;
  const points = result.pointsByScientificName[scientificName] ?? 0;
  const isNewSpecies =
    dexEntries !== undefined &&
    dexEntries.every(entry => entry.species.scientificName !== scientificName);

  function handleSaved() {
    if (isNewSpecies) {
      setDiscovery({ species, points, previousSpeciesCount: dexEntries.length });
    } else {
      showToast('Sighting saved to your journal');
      navigation.goBack();
    }
  }

  if (discovery) return <NewSpeciesCelebration subject={subject} discovery={discovery} />;

  const Result = result.kind === 'photo' ? PhotoResult : BirdCallResult;
  return (
    <Result
      subject={subject}
      result={result}
      selectedCandidate={candidate}
      points={points}
      isNewSpecies={isNewSpecies}
      isSaving={save.isPending || save.isSuccess}
      onSelect={setCandidate}
      onOpenProfile={() =>
        navigation.navigate('SpeciesProfile', { scientificName, position: position ?? undefined })
      }
      onConfirm={() => save.mutate(candidate, { onSuccess: handleSaved })}
      onReject={onReject}
    />
  );
}
