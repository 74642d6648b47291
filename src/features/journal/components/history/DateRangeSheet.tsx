import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton, Divider, IconTile, ListRow, Sheet } from '@/components/ui';
import { useDevice } from '@/hooks/useDependencies';
import { useNowMs } from '@/hooks/useNowMs';
import { createDateRange, type DateRange } from '@domain/journal/dateRanges';
import { formatLocalDate, getLocalDate, toZonedTime } from '@domain/journal/zonedTime';

type RangeEnd = 'fromDate' | 'toDate';

interface DateRangeSheetProps {
  initialRange?: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, onSelect, onClose }: DateRangeSheetProps) {
  const { DatePicker } = useDevice();
  const today = getLocalDate(toZonedTime(useNowMs()));
  const [dates, setDates] = useState<Record<RangeEnd, string>>(
    initialRange ?? { fromDate: today, toDate: today },
  );
  const [editedEnd, setEditedEnd] = useState<RangeEnd | null>(null);

  if (editedEnd) {
    return (
      <DatePicker
        mode="date"
        value={new Date(`${dates[editedEnd]}T12:00:00`)}
        onConfirm={date => {
          setDates({ ...dates, [editedEnd]: getLocalDate(toZonedTime(date)) });
          setEditedEnd(null);
        }}
        onCancel={() => setEditedEnd(null)}
      />
    );
  }

  const renderRow = (title: string, end: RangeEnd) => (
    <ListRow
      title={title}
      subtitle={formatLocalDate(dates[end], 'EEEE d MMMM yyyy')}
      leading={<IconTile icon={Calendar} />}
      onPress={() => setEditedEnd(end)}
    />
  );

  function handleApply() {
    onClose();
    onSelect(createDateRange(dates.fromDate, dates.toDate));
  }

  return (
    <Sheet title="Choose dates" onClose={onClose}>
      <View>
        {renderRow('From', 'fromDate')}
        <Divider />
        {renderRow('To', 'toDate')}
      </View>
      <ActionButton label="Show entries" onPress={handleApply} />
    </Sheet>
  );
}
