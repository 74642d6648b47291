import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, Card } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme';

import type { Task } from '../hooks/useTasks';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

interface TaskTimelineProps {
  fieldId: string;
  tasks: Task[];
  isOwner: boolean;
  onToggle: (task: Task) => void;
}

export function TaskTimeline({ fieldId, tasks, isOwner, onToggle }: TaskTimelineProps) {
  const navigation = useAppNavigation();
  const [selectedTaskId, setSelectedTaskId] = useState<string | null>(null);
  const [lastToggledId, setLastToggledId] = useState<string | null>(null);
  const selectedTask = tasks.find(task => task.id === selectedTaskId);

  function handleToggle(task: Task) {
    setSelectedTaskId(null);
    setLastToggledId(task.id);
    onToggle(task);
  }

  function handleLogEvidence({ evidenceType, title }: Task) {
    setSelectedTaskId(null);
    setLastToggledId(null);
    navigation.navigate('JournalEditor', { type: evidenceType, fieldId, initialText: title });
  }

  return (
    <Card style={styles.card}>
      {tasks.map((task, index) => (
        <TaskRow
          key={task.id}
          task={task}
          isLast={index === tasks.length - 1}
          canToggle={isOwner}
          onToggle={() => handleToggle(task)}
          onOpen={() => setSelectedTaskId(task.id)}
        >
          {task.isDone && task.id === lastToggledId && (
            <ActionButton
              label="Log it in the journal"
              variant="tint"
              size="compact"
              icon={NotebookPen}
              onPress={() => handleLogEvidence(task)}
            />
          )}
        </TaskRow>
      ))}
      {selectedTask && (
        <TaskSheet
          task={selectedTask}
          canToggle={isOwner}
          onToggle={() => handleToggle(selectedTask)}
          onLogEvidence={() => handleLogEvidence(selectedTask)}
          onClose={() => setSelectedTaskId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.sm, paddingLeft: spacing.xs },
});
