import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText, ChoiceChip, Column, IconTile, Row } from '@/components/ui';
import { useDevice } from '@/hooks/useDependencies';
import { spacing } from '@/theme';
import {
  changeWallClock,
  formatLocalDate,
  getLocalTime,
  toWallClockDate,
  toZonedTime,
} from '@domain/journal/zonedTime';

import type { RecordEditorState } from '../../hooks/useRecordEditor';

export function TimeRow({ editor: { draft, errors, updateDraft } }: { editor: RecordEditorState }) {
  const { takenAt } = draft;
  const { DatePicker } = useDevice();
  const [picker, setPicker] = useState<{ mode: 'date' | 'time'; openedAt: Date } | null>(null);

  function openPicker(mode: 'date' | 'time') {
    Keyboard.dismiss();
    setPicker({ mode, openedAt: new Date() });
  }

  function handleConfirm(date: Date) {
    setPicker(null);
    updateDraft({ takenAt: takenAt ? changeWallClock(takenAt, date) : toZonedTime(date) });
  }

  return (
    <Column style={styles.row}>
      <Row gap="md">
        <IconTile icon={Calendar} tone={takenAt ? 'green' : 'amber'} />
        <Row flex={1} wrap style={styles.chips}>
          <ChoiceChip
            label={takenAt ? formatLocalDate(takenAt) : 'Choose a date'}
            onPress={() => openPicker('date')}
          />
          {takenAt && (
            <ChoiceChip label={getLocalTime(takenAt)} onPress={() => openPicker('time')} />
          )}
        </Row>
      </Row>
      {errors.takenAt && (
        <AppText variant="caption" color="redText" role="alert">
          {errors.takenAt.message}
        </AppText>
      )}
      {picker && (
        <DatePicker
          mode={picker.mode}
          value={takenAt ? toWallClockDate(takenAt) : picker.openedAt}
          maximumDate={picker.openedAt}
          onConfirm={handleConfirm}
          onCancel={() => setPicker(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs + spacing.xxs },
  chips: { columnGap: spacing.sm },
});
