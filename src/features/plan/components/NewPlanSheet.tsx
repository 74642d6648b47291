import { useState } from 'react';

import { ActionButton, AppText, ErrorNotice, Sheet } from '@/components/ui';
import { useScores } from '@/hooks/useScores';
import type { Field } from '@domain/fields/field';
import { formatCount } from '@domain/format/numbers';
import type { LandUse } from '@domain/scores/landUse';

import { useGeneratePlan } from '../hooks/useGeneratePlan';
import { GoalPicker } from './GoalPicker';

interface NewPlanSheetProps {
  field: Field;
  currentGoal: LandUse;
  openTaskCount: number;
  onClose: () => void;
}

export function NewPlanSheet({ field, currentGoal, openTaskCount, onClose }: NewPlanSheetProps) {
  const { scores } = useScores(field);
  const generation = useGeneratePlan(field.id);
  const [goal, setGoal] = useState(currentGoal);

  return (
    <Sheet title="Make a new plan?" onClose={onClose}>
      <AppText color="textSecondary">
        {openTaskCount > 0 && `It replaces your ${formatCount(openTaskCount, 'open task')}. `}
        You keep your finished tasks and their points. Choose its goal:
      </AppText>
      <GoalPicker scores={scores} goal={goal} onChange={setGoal} />
      <ErrorNotice title="Couldn’t make the plan" error={generation.error} />
      <ActionButton
        label="Make new plan"
        isLoading={generation.isPending}
        onPress={() => generation.mutate(goal)}
      />
      <ActionButton
        label="Keep this plan"
        variant="text"
        isDisabled={generation.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
