import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Row } from '@/components/ui';
import { RecordPhoto } from '@/features/journal/components/RecordPhoto';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNewestDexEntries } from '@/hooks/useDexEntries';
import { useCurrentUser } from '@/hooks/useUser';
import { colors, radii, spacing } from '@/theme';
import { formatNumber } from '@domain/format/numbers';

const PREVIEW_PHOTO_COUNT = 4;
/** Exceeds `PREVIEW_PHOTO_COUNT`, because a species that was only heard has no photo. */
const PREVIEW_ENTRY_COUNT = 12;

export function FieldDexCard() {
  const navigation = useAppNavigation();
  const { speciesCount } = useCurrentUser();
  const { data: entries = [] } = useNewestDexEntries(PREVIEW_ENTRY_COUNT);
  const mediaIds = entries.flatMap(entry => entry.photoMediaId ?? []).slice(0, PREVIEW_PHOTO_COUNT);
  const countText =
    speciesCount === 0 ? 'Start your species collection' : `${formatNumber(speciesCount)} species`;

  return (
    <Card
      accessibilityLabel={`Field Dex, ${countText}`}
      onPress={() => navigation.navigate('FieldDex')}
    >
      <Row gap="sm">
        <Column flex={1}>
          <AppText variant="heading">Field Dex</AppText>
          <AppText variant="caption" color="textSecondary">
            {countText}
          </AppText>
        </Column>
        <Row>
          {mediaIds.map(mediaId => (
            <RecordPhoto
              key={mediaId}
              locator={{ mediaId }}
              placeholder={null}
              style={styles.photo}
            />
          ))}
        </Row>
        <ChevronRight size={20} color={colors.textMuted} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: 42,
    height: 42,
    marginLeft: -spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});
