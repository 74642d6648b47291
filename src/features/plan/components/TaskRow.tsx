import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Row, Touchable } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import type { Task } from '../hooks/useTasks';
import { TaskTags } from './TaskTags';

interface TaskRowProps {
  task: Task;
  isLast: boolean;
  canToggle: boolean;
  onToggle: () => void;
  onOpen: () => void;
  /** Shown below the tags. */
  children?: ReactNode;
}

export function TaskRow({ task, isLast, canToggle, onToggle, onOpen, children }: TaskRowProps) {
  const unitSystem = useUnitSystem();

  return (
    <Row align="stretch" gap="xxs">
      <Column align="center">
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={task.isDone}
          disabled={!canToggle}
          onPress={onToggle}
          style={styles.checkboxTarget}
        >
          <View
            style={[
              styles.checkbox,
              !canToggle && styles.lockedCheckbox,
              task.isDone && styles.checkedCheckbox,
            ]}
          >
            {task.isDone && <Check size={18} strokeWidth={3} color={colors.textOnDark} />}
          </View>
        </Touchable>
        {!isLast && <View style={[styles.connector, task.isDone && styles.doneConnector]} />}
      </Column>
      <Column flex={1} gap="md" style={styles.content}>
        <Touchable accessibilityHint="Shows the steps" onPress={onOpen} style={styles.summary}>
          <AppText variant="subheading" color={task.isDone ? 'textSecondary' : 'text'}>
            {task.title}
          </AppText>
          <AppText color="textSecondary" style={styles.reason}>
            {task.reason[unitSystem]}
          </AppText>
          <TaskTags task={task} />
        </Touchable>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkboxTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  lockedCheckbox: { borderColor: colors.chipBorder, backgroundColor: colors.neutralTint },
  checkedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, marginVertical: -spacing.xs, backgroundColor: colors.skeleton },
  doneConnector: { backgroundColor: colors.primaryMuted },
  content: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  summary: { gap: spacing.xxs },
  reason: { marginBottom: spacing.xs },
});
