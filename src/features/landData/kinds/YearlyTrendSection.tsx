import { StyleSheet } from 'react-native';

import { TrendChart, type TrendPoint } from '@/components/charts';
import { Column, Divider } from '@/components/ui';
import { spacing } from '@/theme';
import { sumValues } from '@domain/math';

import { DetailSection, FactRow } from '../components/DetailSection';

const CHART_HEIGHT = 160;

interface YearlyTrendSectionProps {
  title: string;
  caption?: string;
  points: TrendPoint[];
  formatValue: (value: number) => string;
  formatTick: (value: number) => string;
}

/** Renders nothing for fewer than two years. */
export function YearlyTrendSection({ title, caption, ...chartProps }: YearlyTrendSectionProps) {
  const { points, formatValue } = chartProps;
  const [lowest, ...otherPoints] = [...points].sort((first, second) => first.value - second.value);
  const highest = otherPoints.at(-1);
  if (!lowest || !highest) return null;

  const meanValue = sumValues(points.map(point => point.value)) / points.length;
  return (
    <DetailSection title={title} caption={caption}>
      <TrendChart {...chartProps} height={CHART_HEIGHT} />
      <Column style={styles.facts}>
        <FactRow label={`${points.length}-year average`} value={formatValue(meanValue)} />
        <Divider />
        <FactRow label={`Highest, in ${highest.year}`} value={formatValue(highest.value)} />
        <Divider />
        <FactRow label={`Lowest, in ${lowest.year}`} value={formatValue(lowest.value)} />
      </Column>
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  facts: { marginBottom: -spacing.md },
});
