import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AppText, Column, Row } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';
import type { Field } from '@domain/fields/field';
import { decodePolygon } from '@domain/geo/polygonEncoding';
import { fitOutline } from '@domain/report/fitOutline';

const OUTLINE_FRAME = { x: 14, y: 33, width: 56, height: 38 };

/** A miniature of the cover page, with the outline of `field`. */
function CoverMiniature({ field }: { field: Field }) {
  const { pathData } = fitOutline(decodePolygon(field.encodedOutline), OUTLINE_FRAME);
  return (
    <Svg width={100} height={126}>
      <Rect
        x={18}
        y={4}
        width={84}
        height={112}
        rx={4}
        fill={colors.primaryMuted}
        transform="rotate(5)"
      />
      <G transform="translate(2 6)">
        <Rect width={84} height={114} rx={4} fill={colors.card} />
        <Path d="M0 4a4 4 0 0 1 4-4H80a4 4 0 0 1 4 4V23H0Z" fill={colors.primary} />
        <Rect x={8} y={9} width={38} height={5} rx={2.5} fill={colors.card} />
        <Circle cx={71} cy={11.5} r={5} fill={colors.goldOnGreen} />
        <Rect x={8} y={28} width={68} height={48} rx={4} fill={colors.page} />
        <Path
          d={pathData}
          fill={colors.primaryMuted}
          fillRule="evenodd"
          stroke={colors.primaryStrong}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path
          d="M10 85H74M10 94H74M10 103H74"
          stroke={colors.skeleton}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d="M10 85H62M10 94H50M10 103H34"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}

export function ReportIntroduction({ field }: { field: Field }) {
  return (
    <Row gap="lg" style={styles.card}>
      <CoverMiniature field={field} />
      <Column flex={1} gap="xs">
        <AppText variant="heading" color="textOnDark">
          Show your work
        </AppText>
        <AppText color="primaryTint">
          One PDF to hand to a funder, a land trust or an ecologist.
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.primaryStrong },
});
