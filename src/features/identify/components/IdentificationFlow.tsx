import { useState } from 'react';

import { ActionButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { IdentificationResult } from '@domain/identification/contracts';
import type { Candidate, Identification } from '@domain/identification/identification';

import { useIdentification, type IdentificationSubject } from '../hooks/useIdentification';
import { CandidateReview } from './CandidateReview';
import {
  explainEmptyResult,
  explainFailure,
  EXPLANATIONS,
  isRetryableFailure,
} from './explanations';
import { FooterButton } from './FooterButton';
import { PendingResult } from './PendingResult';
import { UnidentifiedResult } from './UnidentifiedResult';
import { WrongIdSheet } from './WrongIdSheet';

interface CaptureActions {
  saveToJournal: () => void;
  retake: () => void;
}

interface IdentificationFlowProps {
  subject: IdentificationSubject;
  saveSighting: (identification: Identification, candidate: Candidate) => Promise<unknown>;
  /** Omitted when `subject` is already in the journal. */
  captureActions?: CaptureActions;
}

/** Every state from the upload of `subject` to a saved sighting. */
export function IdentificationFlow({
  subject,
  saveSighting,
  captureActions,
}: IdentificationFlowProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { query, request } = useIdentification(subject);
  const [correctedResult, setCorrectedResult] = useState<IdentificationResult>();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [hasRejectedAll, setHasRejectedAll] = useState(false);
  const result = correctedResult ?? query.data;

  function handleCorrect(nextResult: IdentificationResult) {
    setCorrectedResult(nextResult);
    setIsCorrecting(false);
  }

  const exitAction = captureActions
    ? { label: 'Save to journal', onPress: captureActions.saveToJournal }
    : { label: 'Back to entry', onPress: () => navigation.goBack() };

  if (!result && !isOnline) {
    return (
      <UnidentifiedResult
        subject={subject}
        explanation={captureActions ? EXPLANATIONS.offlineCapture : EXPLANATIONS.offlineEntry}
        footer={<FooterButton {...exitAction} />}
      />
    );
  }
  if (!result && query.error) {
    return (
      <UnidentifiedResult
        subject={subject}
        explanation={explainFailure(query.error)}
        footer={
          isRetryableFailure(query.error) ? (
            <>
              <FooterButton {...exitAction} variant="outline" />
              <FooterButton label="Try again" onPress={() => void query.refetch()} />
            </>
          ) : (
            <FooterButton {...exitAction} />
          )
        }
      />
    );
  }
  if (!result) {
    return <PendingResult subject={subject} onSaveToJournal={captureActions?.saveToJournal} />;
  }

  const [topCandidate] = result.candidates;
  const hasPhoto = result.kind === 'photo';
  return (
    <>
      {topCandidate && !hasRejectedAll ? (
        <CandidateReview
          key={result.id}
          subject={subject}
          position={request.position}
          result={result}
          initialCandidate={topCandidate}
          saveSighting={candidate => saveSighting(result, candidate)}
          onReject={() => (hasPhoto ? setIsCorrecting(true) : setHasRejectedAll(true))}
        />
      ) : (
        <UnidentifiedResult
          subject={subject}
          explanation={hasRejectedAll ? EXPLANATIONS.rejected : explainEmptyResult(result)}
          footer={
            <>
              <FooterButton {...exitAction} variant="outline" />
              {captureActions && (
                <FooterButton
                  label={hasPhoto ? 'Retake' : 'Record again'}
                  onPress={captureActions.retake}
                />
              )}
            </>
          }
        >
          {hasPhoto && (
            <ActionButton
              label="I know what it is"
              variant="text"
              onPress={() => setIsCorrecting(true)}
            />
          )}
          {hasRejectedAll && (
            <ActionButton
              label="Show the matches again"
              variant="text"
              onPress={() => setHasRejectedAll(false)}
            />
          )}
        </UnidentifiedResult>
      )}
      {isCorrecting && (
        <WrongIdSheet
          request={request}
          identificationId={result.id}
          onCorrect={handleCorrect}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </>
  );
}
