import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Modal, Platform, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import type { DatePickerProps } from '../datePicker';

/** Android's time dialog has no maximum. */
function limitDate(date: Date, maximumDate: Date | undefined): Date {
  return maximumDate && date > maximumDate ? maximumDate : date;
}

// The library's component would reset the open dialog on each render of its parent.
function AndroidDatePicker({ mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(limitDate(date, maximumDate)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDialog(), [mode]);
  return null;
}

function IosDatePicker({ mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            maximumDate={maximumDate}
            accentColor={colors.primary}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button title="Cancel" color={colors.textSecondary} onPress={onCancel} />
            <Button title="Done" color={colors.primary} onPress={() => onConfirm(selectedDate)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: { padding: spacing.sm, borderRadius: radii.sheet, backgroundColor: colors.card },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
});
