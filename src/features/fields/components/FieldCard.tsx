import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { LAND_USE_ICONS } from '@/components/landUseIcons';
import { FieldThumbnail } from '@/components/map/FieldThumbnail';
import { AppText, Card, Column, Row, SkeletonBlock, SkeletonGroup, Tag } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNowMs } from '@/hooks/useNowMs';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { useUser } from '@/hooks/useUser';
import { spacing } from '@/theme';
import type { Field } from '@domain/fields/field';
import { formatAge } from '@domain/format/dates';
import { formatAreaInBothUnits } from '@domain/format/units';
import { LAND_USE_LABELS } from '@domain/scores/landUse';

const THUMBNAIL_HEIGHT = 148;
const SHARED_THUMBNAIL_PADDING = { top: 44, right: 16, bottom: 16, left: 16 };

function SharedByTag({ ownerId }: { ownerId: string }) {
  const owner = useUser(ownerId).data;
  const label = owner ? `Shared by ${owner.displayName}` : 'Shared with you';
  return (
    <Row style={styles.sharedBy}>
      <Tag label={label} icon={Users} tone="light" />
    </Row>
  );
}

export function FieldCard({ field, onPress }: { field: Field; onPress: () => void }) {
  const isShared = useAccount().userId !== field.ownerId;
  const unitSystem = useUnitSystem();
  const nowMs = useNowMs();
  const { bestUse, lastIngestAtMs } = field;

  return (
    <Card padding="none" onPress={onPress}>
      <FieldThumbnail
        field={field}
        padding={isShared ? SHARED_THUMBNAIL_PADDING : spacing.lg}
        style={styles.thumbnail}
      />
      <Column gap="xs" style={styles.details}>
        <Row wrap justify="space-between" style={styles.detailRow}>
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            {field.name}
          </AppText>
          {bestUse && <Tag label={LAND_USE_LABELS[bestUse]} icon={LAND_USE_ICONS[bestUse]} />}
        </Row>
        <Row wrap justify="space-between" style={styles.detailRow}>
          <AppText color="textSecondary">{formatAreaInBothUnits(field.areaHa, unitSystem)}</AppText>
          <AppText variant="caption" color="textMuted">
            {lastIngestAtMs === null
              ? 'No land data yet'
              : `Updated ${formatAge(lastIngestAtMs, nowMs)}`}
          </AppText>
        </Row>
      </Column>
      {isShared && <SharedByTag ownerId={field.ownerId} />}
    </Card>
  );
}

export function FieldListSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {[0, 1].map(index => (
        <Card key={index} padding="none">
          <SkeletonBlock height={THUMBNAIL_HEIGHT} radius="mark" />
          <Column gap="md" style={styles.details}>
            <SkeletonBlock width="50%" height={18} />
            <SkeletonBlock width="35%" height={14} />
          </Column>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: THUMBNAIL_HEIGHT },
  sharedBy: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  detailRow: { columnGap: spacing.sm, rowGap: spacing.xs },
  name: { flexShrink: 1 },
  skeleton: { gap: spacing.md },
});
