import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipScroller, ChoiceChip, OptionSheet } from '@/components/ui';
import { useFields } from '@/hooks/useFields';
import { useNowMs } from '@/hooks/useNowMs';
import { spacing } from '@/theme';
import { listPresetDateRanges, type DateRange } from '@domain/journal/dateRanges';
import { RECORD_TYPE_LABELS } from '@domain/journal/labels';
import { recordTypeSchema, type RecordType } from '@domain/journal/record';

import { RECORD_TYPE_APPEARANCES } from '../recordTypeAppearances';
import { DateRangeSheet } from './DateRangeSheet';

export interface HistorySelection {
  /** Null selects the entries without a field. */
  fieldId?: string | null;
  type?: RecordType;
  dateRange?: DateRange;
}

interface HistoryFiltersProps {
  selection: HistorySelection;
  hasFieldFilter: boolean;
  onChange: (selection: HistorySelection) => void;
}

export function HistoryFilters({ selection, hasFieldFilter, onChange }: HistoryFiltersProps) {
  const fields = useFields();
  const nowMs = useNowMs();
  const [openSheet, setOpenSheet] = useState<keyof HistorySelection | 'customDates' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const fieldOptions = [
    { id: undefined, name: 'All fields' },
    { id: null, name: 'No field' },
    ...fields,
  ].map(({ id, name }) => ({
    label: name,
    isSelected: selection.fieldId === id,
    onSelect: () => onChange({ ...selection, fieldId: id }),
  }));
  const typeOptions = [undefined, ...recordTypeSchema.options].map(type => ({
    label: type ? RECORD_TYPE_LABELS[type] : 'All types',
    icon: type ? RECORD_TYPE_APPEARANCES[type].icon : Layers,
    isSelected: selection.type === type,
    onSelect: () => onChange({ ...selection, type }),
  }));
  const dateOptions = [undefined, ...listPresetDateRanges(nowMs)].map(dateRange => ({
    label: dateRange?.label ?? 'Any date',
    isSelected: selection.dateRange?.label === dateRange?.label,
    onSelect: () => onChange({ ...selection, dateRange }),
  }));
  const customDatesOption = { label: 'Choose dates…', onSelect: () => setOpenSheet('customDates') };

  const renderChip = (name: keyof HistorySelection, label = '') => (
    <ChoiceChip
      label={label}
      trailingIcon={ChevronDown}
      isSelected={selection[name] !== undefined}
      onPress={() => setOpenSheet(name)}
    />
  );

  return (
    <View style={styles.filters}>
      <ChipScroller>
        {hasFieldFilter &&
          renderChip('fieldId', fieldOptions.find(option => option.isSelected)?.label)}
        {renderChip('type', typeOptions.find(option => option.isSelected)?.label)}
        {renderChip('dateRange', selection.dateRange?.label ?? 'Any date')}
      </ChipScroller>
      {openSheet === 'fieldId' && (
        <OptionSheet title="Field" options={fieldOptions} onClose={closeSheet} />
      )}
      {openSheet === 'type' && (
        <OptionSheet title="Type" options={typeOptions} onClose={closeSheet} />
      )}
      {openSheet === 'dateRange' && (
        <OptionSheet
          title="Date"
          options={[...dateOptions, customDatesOption]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'customDates' && (
        <DateRangeSheet
          initialRange={selection.dateRange}
          onSelect={dateRange => onChange({ ...selection, dateRange })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.sm },
});
