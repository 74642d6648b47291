import { ColumnChart } from '@/components/charts';
import { AppText, Card, Column, SectionHeader } from '@/components/ui';
import { colors } from '@/theme';
import { formatCount } from '@domain/format/numbers';
import { sumValues } from '@domain/math';
import { getMonthName } from '@domain/snapshots/presentation/solar';

/** A smaller sample is too noisy to chart. */
const MIN_RECORD_COUNT = 20;
/** A month with at least this share of the peak month's records is highlighted. */
const PEAK_SEASON_SHARE = 0.6;

export function SeasonSection({ monthlyRecordCounts }: { monthlyRecordCounts: number[] }) {
  const recordCount = sumValues(monthlyRecordCounts);
  if (recordCount < MIN_RECORD_COUNT) return null;

  const peakCount = Math.max(...monthlyRecordCounts);
  const summary = `Most often seen in ${getMonthName(monthlyRecordCounts.indexOf(peakCount))}`;
  const columns = monthlyRecordCounts.map((value, monthIndex) => ({
    label: getMonthName(monthIndex).charAt(0),
    value,
    valueLabel: null,
    color: value >= PEAK_SEASON_SHARE * peakCount ? colors.primary : colors.primaryMuted,
  }));

  return (
    <Column gap="sm">
      <SectionHeader title="When to look" />
      <Card gap="md">
        <Column>
          <AppText variant="smallStrong">{summary}</AppText>
          <AppText variant="caption" color="textSecondary">
            From {formatCount(recordCount, 'record')} in the surrounding region
          </AppText>
        </Column>
        <ColumnChart columns={columns} summary={`Records by month. ${summary}`} />
      </Card>
    </Column>
  );
}
