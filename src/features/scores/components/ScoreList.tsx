import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { ActionButton, AppText } from '@/components/ui';
import { RowSection } from '@/features/landData/components/DetailSection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Agent } from '@domain/advisors/agent';
import type { Field } from '@domain/fields/field';
import { findBestUse } from '@domain/scores/computeScores';
import { SCORE_DISCLAIMER } from '@domain/scores/explainScore';
import type { LandUse } from '@domain/scores/landUse';
import type { SuitabilityScore } from '@domain/scores/score';

import { BestUseCard } from './BestUseCard';
import { FactorSheet } from './FactorSheet';
import { ScoreRow } from './ScoreRow';

export function ScoreList({ field, scores }: { field: Field; scores: SuitabilityScore[] }) {
  const navigation = useAppNavigation();
  const [selectedUse, setSelectedUse] = useState<LandUse | null>(null);
  const findScore = (landUse: LandUse | null) => scores.find(score => score.landUse === landUse);
  const bestScore = findScore(findBestUse(scores));
  const selectedScore = findScore(selectedUse);

  function handleAskAdvisor(agent: Agent) {
    setSelectedUse(null);
    navigation.navigate('AdvisorChat', { fieldId: field.id, agent });
  }

  return (
    <>
      {bestScore && <BestUseCard landUse={bestScore.landUse} score={bestScore.score ?? 0} />}
      <RowSection title="All six uses" caption="Tap a score to see why">
        {scores.map(score => (
          <ScoreRow
            key={score.landUse}
            score={score}
            onPress={() => setSelectedUse(score.landUse)}
          />
        ))}
      </RowSection>
      <ActionButton
        label="Open your restoration plan"
        variant="outline"
        icon={ListChecks}
        onPress={() => navigation.navigate('Plan', { fieldId: field.id })}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {SCORE_DISCLAIMER}
      </AppText>
      {selectedScore && (
        <FactorSheet
          score={selectedScore}
          lastIngestAtMs={field.lastIngestAtMs}
          onAskAdvisor={handleAskAdvisor}
          onClose={() => setSelectedUse(null)}
        />
      )}
    </>
  );
}
