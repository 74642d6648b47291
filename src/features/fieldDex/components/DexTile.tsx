import { StyleSheet } from 'react-native';

import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { SpeciesPlaceholder } from '@/components/species/SpeciesPlaceholder';
import { AppText, Card, Column, Row } from '@/components/ui';
import { RecordPhoto } from '@/features/journal/components/RecordPhoto';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing, type ColorName } from '@/theme';
import type { DexEntry } from '@domain/dex/dexEntry';
import { formatLocalDate } from '@domain/journal/zonedTime';
import { isAtRisk } from '@domain/species/species';
import { getDisplayName } from '@domain/species/speciesNames';
import { DAY_MS } from '@domain/time';

const NEW_ENTRY_MAX_AGE_MS = 7 * DAY_MS;
/** An older date needs its year to be unambiguous. */
const SHORT_DATE_MAX_AGE_MS = 330 * DAY_MS;

function findFlag(entry: DexEntry, ageMs: number): { label: string; color: ColorName } | null {
  if (isAtRisk(entry.species.conservationStatus)) return { label: 'At risk', color: 'redText' };
  if (entry.regionalStatus.nativeStatus === 'invasive') {
    return { label: 'Invasive', color: 'amberText' };
  }
  return ageMs < NEW_ENTRY_MAX_AGE_MS ? { label: 'New', color: 'goldText' } : null;
}

export function DexTile({ entry, nowMs }: { entry: DexEntry; nowMs: number }) {
  const navigation = useAppNavigation();
  const { species, firstSeenAt, photoMediaId } = entry;
  const { scientificName, group } = species;
  const ageMs = nowMs - Date.parse(firstSeenAt);
  const flag = findFlag(entry, ageMs);
  const phrases = [getDisplayName(species), `first seen ${formatLocalDate(firstSeenAt)}`];

  return (
    <Card
      padding="none"
      accessibilityLabel={(flag ? [...phrases, flag.label] : phrases).join(', ')}
      onPress={() => navigation.navigate('SpeciesProfile', { scientificName })}
      style={styles.card}
    >
      {photoMediaId === null ? (
        <SpeciesPicture scientificName={scientificName} group={group} style={styles.picture} />
      ) : (
        // Without the key, a recycled cell keeps its previous photo until the next one loads.
        <RecordPhoto
          key={photoMediaId}
          locator={{ mediaId: photoMediaId }}
          placeholder={<SpeciesPlaceholder group={group} />}
          style={styles.picture}
        />
      )}
      <Column justify="space-between" style={styles.caption}>
        <AppText variant="captionStrong" numberOfLines={2}>
          {getDisplayName(species)}
        </AppText>
        <Row wrap justify="space-between">
          <AppText variant="caption" color="textMuted">
            {formatLocalDate(firstSeenAt, ageMs < SHORT_DATE_MAX_AGE_MS ? 'd MMM' : undefined)}
          </AppText>
          {flag && (
            <AppText variant="captionStrong" color={flag.color}>
              {flag.label}
            </AppText>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: spacing.xs },
  picture: { width: '100%', aspectRatio: 1.15 },
  caption: { flexGrow: 1, minHeight: 70, padding: spacing.sm },
});
