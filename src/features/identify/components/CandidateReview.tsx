import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast, showToast } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCollectedNames } from '@/hooks/useDexEntries';
import { useCurrentUser } from '@/hooks/useUser';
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
  saveSighting: (candidate: Candidate) => Promise<unknown>;
  onReject: () => void;
}

/** Saves the confirmed candidate of `result`. A new species then shows `NewSpeciesCelebration`. */
export function CandidateReview({
  subject,
  position,
  result,
  initialCandidate,
  saveSighting,
  onReject,
}: CandidateReviewProps) {
  const navigation = useAppNavigation();
  const { speciesCount } = useCurrentUser();
  const collectedNames = useCollectedNames(result.candidates.map(({ species }) => species));
  const [candidate, setCandidate] = useState(initialCandidate);
  const [discovery, setDiscovery] = useState<Discovery | null>(null);
  const save = useMutation({ mutationFn: saveSighting, onError: showErrorToast });

  const { species } = candidate;
  const { scientificName } = species;
  const points = result.pointsByScientificName[scientificName] ?? 0;
  const isNewSpecies = collectedNames !== undefined && !collectedNames.has(scientificName);

  function handleSaved() {
    if (isNewSpecies) {
      setDiscovery({ species, points, previousSpeciesCount: speciesCount });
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
