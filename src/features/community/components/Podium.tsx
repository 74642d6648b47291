import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Row, Touchable } from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, radii, spacing, type ColorName } from '@/theme';
import type { RankedUser } from '@domain/community/leaderboard';
import { formatCount } from '@domain/format/numbers';

interface StepAppearance {
  entryIndex: number;
  height: number;
  background: ColorName;
  foreground: ColorName;
}

/** From left to right. */
const STEPS: StepAppearance[] = [
  { entryIndex: 1, height: 52, background: 'primaryMuted', foreground: 'primaryStrong' },
  { entryIndex: 0, height: 72, background: 'primary', foreground: 'textOnDark' },
  { entryIndex: 2, height: 40, background: 'primaryTint', foreground: 'primaryStrong' },
];

export const PODIUM_SIZE = STEPS.length;

function PodiumStep({ entry, step }: { entry: RankedUser; step: StepAppearance }) {
  const navigation = useAppNavigation();
  const { rank, user } = entry;
  const isLeader = step.entryIndex === 0;
  const points = formatCount(user.lifetimePoints, 'point');

  return (
    <Touchable
      aria-label={`Rank ${rank}, ${user.displayName}, ${points}`}
      onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}
      style={styles.entry}
    >
      {isLeader && <Crown size={22} color={colors.gold} />}
      <View style={[styles.avatarRing, isLeader && styles.leaderRing]}>
        <UserAvatar user={user} size={isLeader ? 58 : 46} />
      </View>
      <AppText variant="smallStrong" align="center" numberOfLines={1} style={styles.name}>
        {user.displayName}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {points}
      </AppText>
      <View
        style={[styles.step, { height: step.height, backgroundColor: colors[step.background] }]}
      >
        <AppText variant="title" color={step.foreground} maxFontSizeMultiplier={1.15}>
          {rank}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Shows the first `PODIUM_SIZE` of `entries`. */
export function Podium({ entries }: { entries: readonly RankedUser[] }) {
  return (
    <Row align="flex-end" gap="xs" style={styles.podium}>
      {STEPS.map(step => {
        const entry = entries[step.entryIndex];
        return (
          <Column key={step.entryIndex} flex={1}>
            {entry ? (
              <PodiumStep entry={entry} step={step} />
            ) : (
              <View style={[styles.step, styles.emptyStep, { height: step.height }]} />
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  entry: { alignItems: 'center' },
  avatarRing: {
    marginBottom: spacing.xs,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
  leaderRing: { padding: spacing.xxs, backgroundColor: colors.card, borderColor: colors.gold },
  name: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  emptyStep: { backgroundColor: colors.skeleton },
});
