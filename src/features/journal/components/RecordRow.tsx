import { StyleSheet, View } from 'react-native';

import { PlaybackBar } from '@/components/audio/PlaybackBar';
import { SpeciesPlaceholder } from '@/components/species/SpeciesPlaceholder';
import { AppText, Column, IconTile, Row, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useField } from '@/hooks/useFields';
import { radii, spacing } from '@/theme';
import { RECORD_TYPE_LABELS, summarizeRecord } from '@domain/journal/labels';
import { isPhoto } from '@domain/journal/record';
import { formatLocalDate, getLocalTime } from '@domain/journal/zonedTime';

import type { JournalItem } from '../services/journalItems';
import { AuthorLine } from './AuthorLine';
import { RecordPhoto } from './RecordPhoto';
import { RecordTags } from './RecordTags';
import { RECORD_TYPE_APPEARANCES } from './recordTypeAppearances';

const THUMBNAIL_SIZE = 56;

interface RecordRowProps {
  item: JournalItem;
  /** Shows the date in place of the time, for a list without day headings. */
  isDateShown?: boolean;
  isAuthorShown?: boolean;
}

function RecordThumbnail({ item: { record, mediaLocator } }: { item: JournalItem }) {
  return (
    <RecordPhoto
      locator={record.media && isPhoto(record.media) ? mediaLocator : null}
      placeholder={
        record.type === 'sighting' ? (
          <SpeciesPlaceholder group={record.species.group} />
        ) : (
          <IconTile {...RECORD_TYPE_APPEARANCES[record.type]} size={THUMBNAIL_SIZE} />
        )
      }
      style={styles.thumbnail}
    />
  );
}

/** One record in a card. It opens the record; a recording plays in place. */
export function RecordRow({ item, isDateShown = false, isAuthorShown = false }: RecordRowProps) {
  const { record, mediaLocator } = item;
  const navigation = useAppNavigation();
  const field = useField(record.fieldId);
  const { title, excerpt } = summarizeRecord(record);

  return (
    <View>
      <Touchable
        onPress={() => navigation.push('JournalRecord', { recordId: record.id })}
        style={styles.row}
      >
        {/* Without the key, a recycled list cell keeps its previous photo until the next one loads. */}
        <RecordThumbnail key={record.id} item={item} />
        <Column flex={1} gap="xxs">
          <Row gap="sm" align="flex-start">
            <AppText variant="subheading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted" style={styles.time}>
              {isDateShown ? formatLocalDate(record.takenAt) : getLocalTime(record.takenAt)}
            </AppText>
          </Row>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {RECORD_TYPE_LABELS[record.type]} · {field?.name ?? 'No field'}
          </AppText>
          {excerpt !== '' && (
            <AppText color="textSecondary" numberOfLines={2}>
              {excerpt}
            </AppText>
          )}
          {isAuthorShown && <AuthorLine userId={record.userId} />}
          <RecordTags item={item} />
        </Column>
      </Touchable>
      {record.media && !isPhoto(record.media) && mediaLocator && (
        <View style={styles.player}>
          <PlaybackBar
            locator={mediaLocator}
            durationMs={record.media.durationMs ?? 0}
            waveform={record.media.waveform}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  title: { flex: 1 },
  time: { marginTop: spacing.xxs },
  player: {
    marginLeft: THUMBNAIL_SIZE + spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
  },
});
