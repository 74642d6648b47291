import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { ActionButton, AppText, Notice, ScreenScroll, SectionHeader } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Field } from '@domain/fields/field';
import { formatDate } from '@domain/format/dates';
import type { Plan } from '@domain/plan/plan';

import { useTasks } from '../hooks/useTasks';
import { NewerDataNotice } from './NewerDataNotice';
import { NewPlanSheet } from './NewPlanSheet';
import { PlanProgress } from './PlanProgress';
import { PlantList } from './PlantList';
import { TaskTimeline } from './TaskTimeline';

interface PlanContentProps {
  field: Field;
  plan: Plan;
  isOwner: boolean;
  onRefresh: () => Promise<unknown>;
}

export function PlanContent({ field, plan, isOwner, onRefresh }: PlanContentProps) {
  const isOnline = useIsOnline();
  const { tasks, toggleTask } = useTasks(field.id, plan);
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);

  return (
    <ScreenScroll onRefresh={onRefresh}>
      <PlanProgress plan={plan} tasks={tasks} isOwner={isOwner} />
      <NewerDataNotice
        field={field}
        plan={plan}
        onUpdate={isOwner && isOnline ? () => setIsGoalSheetOpen(true) : null}
      />
      {plan.goalCaveat !== null && <Notice tone="amber" message={plan.goalCaveat} />}

      <SectionHeader title="What to do" caption="Tap a task for its steps" />
      <TaskTimeline fieldId={field.id} tasks={tasks} isOwner={isOwner} onToggle={toggleTask} />
      <PlantList field={field} plan={plan} />

      {isOwner && (
        <ActionButton
          label={isOnline ? 'Make a new plan' : 'Reconnect to make a new plan'}
          variant="outline"
          icon={RefreshCw}
          isDisabled={!isOnline}
          onPress={() => setIsGoalSheetOpen(true)}
        />
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {`Made on ${formatDate(plan.createdAtMs)} from public data. Check it against what you see on the ground.`}
      </AppText>
      {isGoalSheetOpen && (
        <NewPlanSheet
          field={field}
          currentGoal={plan.goal}
          openTaskCount={tasks.filter(task => !task.isDone).length}
          onClose={() => setIsGoalSheetOpen(false)}
        />
      )}
    </ScreenScroll>
  );
}
