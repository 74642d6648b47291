import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Scale from 'lucide-react-native/icons/scale';

import { LAND_USE_ICONS } from '@/components/landUseIcons';
import { ActionButton, IconTile, Notice, Sheet } from '@/components/ui';
import { Footnote } from '@/features/landData/components/Footnote';
import { useNowMs } from '@/hooks/useNowMs';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { AGENT_LABELS, type Agent } from '@domain/advisors/agent';
import { formatAge } from '@domain/format/dates';
import { describeEligibility, describeMissingData } from '@domain/scores/explainScore';
import { LAND_USE_LABELS, type LandUse } from '@domain/scores/landUse';
import type { SuitabilityScore } from '@domain/scores/score';

import { FactorTable } from './FactorTable';

const AGENT_BY_LAND_USE: Record<LandUse, Agent> = {
  regenerative_agriculture: 'soil_water',
  reforestation: 'ecologist_botanist',
  pollinator_habitat: 'entomologist',
  renewable_energy: 'conservation_biologist',
  habitat_protection: 'conservation_biologist',
  riparian_restoration: 'soil_water',
};

interface FactorSheetProps {
  score: SuitabilityScore;
  lastIngestAtMs: number | null;
  onAskAdvisor: (agent: Agent) => void;
  onClose: () => void;
}

export function FactorSheet({ score, lastIngestAtMs, onAskAdvisor, onClose }: FactorSheetProps) {
  const unitSystem = useUnitSystem();
  const nowMs = useNowMs();
  const agent = AGENT_BY_LAND_USE[score.landUse];
  const eligibility = describeEligibility(score, unitSystem);
  const missingData = describeMissingData(score);

  return (
    <Sheet
      title={LAND_USE_LABELS[score.landUse]}
      subtitle={score.score === null ? 'Not enough data' : `Why it scores ${score.score}`}
      leading={<IconTile icon={LAND_USE_ICONS[score.landUse]} size={48} />}
      onClose={onClose}
    >
      {eligibility && <Notice tone="gold" icon={Scale} {...eligibility} />}
      {score.score !== null && <FactorTable score={score} unitSystem={unitSystem} />}
      {missingData && <Notice {...missingData} />}
      {score.score !== null && lastIngestAtMs !== null && (
        <Footnote
          text={`Each factor adds its rating times its weight. Land data was updated ${formatAge(lastIngestAtMs, nowMs)}.`}
        />
      )}
      <ActionButton
        label={`Ask the ${AGENT_LABELS[agent].toLowerCase()}`}
        variant="outline"
        icon={MessagesSquare}
        onPress={() => onAskAdvisor(agent)}
      />
    </Sheet>
  );
}
