import { format } from 'date-fns/format';
import { useState } from 'react';

import { ActionButton, Sheet } from '@/components/ui';
import type { DatePickerProps } from '@/platform/datePicker';
import { colors, fonts, radii, spacing } from '@/theme';

const DATE_PATTERN = 'yyyy-MM-dd';

function DateForm({ mode, value, maximumDate, onConfirm }: DatePickerProps) {
  const [parts, setParts] = useState({
    date: format(value, DATE_PATTERN),
    time: format(value, 'HH:mm'),
  });
  const selectedMs = new Date(`${parts.date}T${parts.time}`).getTime();

  return (
    <>
      <input
        type={mode}
        aria-label={mode === 'date' ? 'Selected date' : 'Selected time'}
        value={parts[mode]}
        max={mode === 'date' && maximumDate ? format(maximumDate, DATE_PATTERN) : undefined}
        onChange={event => setParts({ ...parts, [mode]: event.target.value })}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.control,
          font: `16px ${fonts.regular}`,
        }}
      />
      <ActionButton
        label="Done"
        isDisabled={Number.isNaN(selectedMs)}
        onPress={() =>
          onConfirm(new Date(Math.min(selectedMs, maximumDate?.getTime() ?? Infinity)))
        }
      />
    </>
  );
}

export function BrowserDatePicker(props: DatePickerProps) {
  return (
    <Sheet
      title={props.mode === 'date' ? 'Choose a date' : 'Choose a time'}
      onClose={props.onCancel}
    >
      <DateForm {...props} />
    </Sheet>
  );
}
