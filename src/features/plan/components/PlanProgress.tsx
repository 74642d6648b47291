import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';

import { LAND_USE_ICONS } from '@/components/landUseIcons';
import { AppText, Card, Column, Divider, RingMeter, Row, Tag } from '@/components/ui';
import { colors } from '@/theme';
import { formatCount, formatShare } from '@domain/format/numbers';
import { countDoneActions, type Plan } from '@domain/plan/plan';
import { POINTS_BY_REASON } from '@domain/points/points';
import { LAND_USE_LABELS } from '@domain/scores/landUse';

import type { Task } from '../hooks/useTasks';

interface PlanProgressProps {
  plan: Plan;
  tasks: Task[];
  isOwner: boolean;
}

export function PlanProgress({ plan, tasks, isOwner }: PlanProgressProps) {
  const doneCount = countDoneActions({ actions: tasks });
  const earnedPoints = plan.rewardedActionIds.length * POINTS_BY_REASON.task_done;
  const GoalIcon = LAND_USE_ICONS[plan.goal];

  return (
    <Card gap="md">
      <Row gap="md">
        <RingMeter fraction={doneCount / tasks.length} size={64}>
          <AppText variant="subheading" maxFontSizeMultiplier={1.15}>
            {formatShare(doneCount / tasks.length)}
          </AppText>
        </RingMeter>
        <Column flex={1}>
          <AppText variant="heading" aria-live="polite">
            {`${doneCount} of ${formatCount(tasks.length, 'task')} done`}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isOwner
              ? `Each task earns ${POINTS_BY_REASON.task_done} points`
              : 'Only the field’s owner can check off tasks'}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row gap="sm">
        <GoalIcon size={18} color={colors.primary} />
        <AppText variant="smallMedium" style={styles.goal}>
          {`Goal: ${LAND_USE_LABELS[plan.goal].toLowerCase()}`}
        </AppText>
        {isOwner && earnedPoints > 0 && <Tag tone="gold" icon={Star} label={`+${earnedPoints}`} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  goal: { flex: 1 },
});
