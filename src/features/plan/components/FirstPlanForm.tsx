import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  AppText,
  Card,
  Column,
  ErrorNotice,
  Notice,
  ScreenScroll,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScores } from '@/hooks/useScores';
import { spacing } from '@/theme';
import type { Field } from '@domain/fields/field';
import type { LandUse } from '@domain/scores/landUse';

import { useGeneratePlan } from '../hooks/useGeneratePlan';
import { GoalPicker } from './GoalPicker';

export function FirstPlanForm({ field }: { field: Field }) {
  const isOnline = useIsOnline();
  const { scores } = useScores(field);
  const generation = useGeneratePlan(field.id);
  const [selectedGoal, setSelectedGoal] = useState<LandUse | null>(null);
  const goal = selectedGoal ?? field.bestUse;

  return (
    <ScreenScroll>
      <Column>
        <AppText variant="title" role="heading">
          What is your goal?
        </AppText>
        <AppText color="textSecondary">
          We’ll turn this field’s data into tasks in order, with native plants that suit it.
        </AppText>
      </Column>
      <Card style={styles.goals}>
        <GoalPicker scores={scores} goal={goal} onChange={setSelectedGoal} />
      </Card>
      <ErrorNotice title="Couldn’t make the plan" error={generation.error} />
      {!isOnline && (
        <Notice
          tone="amber"
          icon={CloudOff}
          title="You’re offline"
          message="Reconnect to make a plan."
        />
      )}
      <ActionButton
        label={goal ? 'Make my plan' : 'Choose a goal first'}
        icon={ListChecks}
        isDisabled={!goal || !isOnline}
        isLoading={generation.isPending}
        onPress={() => goal && generation.mutate(goal)}
      />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  goals: { padding: spacing.sm },
});
