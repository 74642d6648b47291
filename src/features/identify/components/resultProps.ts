import type { IdentificationResult } from '@domain/identification/contracts';
import type { Candidate } from '@domain/identification/identification';

import type { IdentificationSubject } from '../hooks/useIdentification';

/** The props of the photo result and of the bird call result. */
export interface ResultProps {
  subject: IdentificationSubject;
  result: IdentificationResult;
  selectedCandidate: Candidate;
  /** What confirming `selectedCandidate` earns. */
  points: number;
  isNewSpecies: boolean;
  isSaving: boolean;
  onSelect: (candidate: Candidate) => void;
  onOpenProfile: () => void;
  onConfirm: () => void;
  onReject: () => void;
}
