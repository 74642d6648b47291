import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Landmark from 'lucide-react-native/icons/landmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, Notice, Row, Sheet } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, radii, spacing } from '@/theme';

import type { Task } from '../hooks/useTasks';
import { TaskTags } from './TaskTags';

interface TaskSheetProps {
  task: Task;
  canToggle: boolean;
  onToggle: () => void;
  onLogEvidence: () => void;
  onClose: () => void;
}

export function TaskSheet({ task, canToggle, onToggle, onLogEvidence, onClose }: TaskSheetProps) {
  const unitSystem = useUnitSystem();
  const { practice, seasonMonths } = task;

  return (
    <Sheet title={task.title} onClose={onClose}>
      <TaskTags task={task} />
      <AppText color="textSecondary">{task.reason[unitSystem]}</AppText>
      {seasonMonths !== null && (
        <Row gap="sm">
          <CalendarDays size={18} color={colors.primary} />
          <AppText variant="smallMedium" style={styles.text}>{`Best from ${seasonMonths}`}</AppText>
        </Row>
      )}

      <AppText variant="subheading" role="heading">
        How to do it
      </AppText>
      {task.steps[unitSystem].map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <View style={styles.stepNumber}>
            <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.15}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </Row>
      ))}

      {practice && (
        <Notice
          tone="neutral"
          icon={Landmark}
          title={`NRCS practice ${practice.code}: ${practice.name}`}
          message="Want it cost-shared? Talk to NRCS before you start."
        />
      )}
      {canToggle && (
        <ActionButton
          label={task.isDone ? 'Mark as not done' : 'Mark as done'}
          variant={task.isDone ? 'outline' : 'primary'}
          onPress={onToggle}
        />
      )}
      <ActionButton
        label="Log it in the journal"
        variant="tint"
        icon={NotebookPen}
        onPress={onLogEvidence}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepNumber: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1, paddingVertical: spacing.xxs },
});
