import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, ChoiceChip, Column, Row, SectionHeader, Touchable } from '@/components/ui';
import { useDevice } from '@/hooks/useDependencies';
import { useNowMs } from '@/hooks/useNowMs';
import { colors, radii, spacing } from '@/theme';
import { formatLocalDate, toLocalDate } from '@domain/journal/zonedTime';
import { listPeriodPresets, setPeriodDate, type ReportPeriod } from '@domain/report/reportPeriod';

function DateButton({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string;
  onPress: () => void;
}) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={styles.dateButton}
    >
      <Column flex={1}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="smallStrong">{value}</AppText>
      </Column>
      <CalendarDays size={18} color={colors.primary} />
    </Touchable>
  );
}

interface PeriodPickerProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { DatePicker } = useDevice();
  const nowMs = useNowMs();
  const [editedDateName, setEditedDateName] = useState<keyof ReportPeriod | null>(null);
  const { fromDate, toDate } = period;

  return (
    <Column gap="xs">
      <SectionHeader title="Journal dates" />
      <Row wrap style={styles.presets}>
        {listPeriodPresets(toLocalDate(nowMs)).map(({ label, ...preset }) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={preset.fromDate === fromDate && preset.toDate === toDate}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
      <Row gap="sm" align="stretch">
        <DateButton
          label="From"
          value={fromDate === null ? 'First entry' : formatLocalDate(fromDate)}
          onPress={() => setEditedDateName('fromDate')}
        />
        <DateButton
          label="To"
          value={formatLocalDate(toDate)}
          onPress={() => setEditedDateName('toDate')}
        />
      </Row>
      {editedDateName && (
        <DatePicker
          mode="date"
          value={parseISO(period[editedDateName] ?? toDate)}
          maximumDate={new Date(nowMs)}
          onCancel={() => setEditedDateName(null)}
          onConfirm={date => {
            setEditedDateName(null);
            onChange(setPeriodDate(period, editedDateName, toLocalDate(date)));
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  presets: { columnGap: spacing.sm },
  dateButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
});
