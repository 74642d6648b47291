import { StyleSheet } from 'react-native';

import { AppText, Column, Row } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, spacing } from '@/theme';
import { formatArea, formatLength, getOtherUnitSystem } from '@domain/format/units';

const NO_VALUE = '–';

interface ShapeFiguresProps {
  areaHa: number | undefined;
  lengthLabel: string;
  lengthMeters: number | undefined;
}

/** The live area in both unit systems, and one length. */
export function ShapeFigures({ areaHa, lengthLabel, lengthMeters }: ShapeFiguresProps) {
  const unitSystem = useUnitSystem();
  const hasArea = areaHa !== undefined;
  return (
    <Row align="stretch" gap="md">
      <Column accessible flex={1}>
        <AppText variant="caption" color="textSecondary">
          Area
        </AppText>
        <Row wrap align="baseline" style={styles.areas}>
          <AppText variant="title" color={hasArea ? 'text' : 'textMuted'}>
            {hasArea ? formatArea(areaHa, unitSystem) : NO_VALUE}
          </AppText>
          {hasArea && (
            <AppText color="textSecondary">
              {formatArea(areaHa, getOtherUnitSystem(unitSystem))}
            </AppText>
          )}
        </Row>
      </Column>
      <Column accessible style={styles.length}>
        <AppText variant="caption" color="textSecondary">
          {lengthLabel}
        </AppText>
        <AppText variant="title" color={lengthMeters === undefined ? 'textMuted' : 'text'}>
          {lengthMeters === undefined ? NO_VALUE : formatLength(lengthMeters, unitSystem)}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  areas: { columnGap: spacing.sm },
  length: {
    minWidth: 104,
    paddingLeft: spacing.xl,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
});
