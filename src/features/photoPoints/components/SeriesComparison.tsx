import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText, Card, Column, SectionHeader, Touchable } from '@/components/ui';
import { RecordPhoto } from '@/features/journal/components/RecordPhoto';
import type { JournalItem } from '@/features/journal/services/journalItems';
import { colors, radii, spacing } from '@/theme';
import { formatPhotoInterval } from '@domain/journal/photoPoint';
import { formatLocalDate } from '@domain/journal/zonedTime';

import { ComparisonSlider } from './ComparisonSlider';

interface SeriesComparisonProps {
  item: JournalItem;
  /** The other photos of the series, newest first. */
  otherItems: JournalItem[];
}

/** Compares `item` with another photo of its series: at first the earliest, or else the latest. */
export function SeriesComparison({ item, otherItems }: SeriesComparisonProps) {
  const [selectedId, setSelectedId] = useState<string>();
  const isEarlier = ({ record }: JournalItem) => record.takenAtMs <= item.record.takenAtMs;
  const otherItem =
    otherItems.find(({ record }) => record.id === selectedId) ??
    otherItems.filter(isEarlier).at(-1) ??
    otherItems[0];
  if (!otherItem) return null;
  const [before, after] = isEarlier(otherItem) ? [otherItem, item] : [item, otherItem];

  return (
    <Card padding="none">
      <ComparisonSlider before={before} after={after} />
      <Column gap="sm" style={styles.details}>
        <SectionHeader
          title="Before and after"
          caption={formatPhotoInterval(before.record.takenAtMs, after.record.takenAtMs)}
        />
        {otherItems.length > 1 && (
          <FlatList
            horizontal
            data={[...otherItems].reverse()}
            keyExtractor={({ record }) => record.id}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.options}
            renderItem={({ item: option }) => {
              const date = formatLocalDate(option.record.takenAt);
              const isSelected = option === otherItem;
              return (
                <Touchable
                  aria-label={`Compare with ${date}`}
                  aria-selected={isSelected}
                  onPress={() => setSelectedId(option.record.id)}
                  style={[styles.option, isSelected && styles.selectedOption]}
                >
                  <RecordPhoto locator={option.mediaLocator} style={styles.thumbnail} />
                  <AppText
                    variant={isSelected ? 'captionStrong' : 'caption'}
                    color={isSelected ? 'primary' : 'textSecondary'}
                  >
                    {date}
                  </AppText>
                </Touchable>
              );
            }}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.control,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  thumbnail: { width: 40, height: 40, borderRadius: radii.control - spacing.xs },
});
