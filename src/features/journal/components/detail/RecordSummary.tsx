import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SpeciesStatusTags } from '@/components/species/SpeciesStatusTags';
import { AppText, Card, Column, Divider, IconTile, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { describeIdentification, formatQuantity, getSpeciesName } from '@domain/journal/labels';
import type { JournalRecord, Sighting } from '@domain/journal/record';

import { RECORD_TYPE_APPEARANCES } from '../recordTypeAppearances';

const MAX_TITLE_LENGTH = 60;
const MAX_LARGE_NAME_LENGTH = 30;

interface SpeciesLinkProps {
  record: JournalRecord;
  scientificName: string;
  children: ReactNode;
}

function SpeciesLink({ record, scientificName, children }: SpeciesLinkProps) {
  const navigation = useAppNavigation();
  const position = record.location?.position;
  const name = getSpeciesName(record) ?? scientificName;
  return (
    <Touchable
      onPress={() => navigation.push('SpeciesProfile', { scientificName, position })}
      style={styles.link}
    >
      {!record.media && <IconTile {...RECORD_TYPE_APPEARANCES[record.type]} size={52} />}
      <Column flex={1}>
        <AppText variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}>
          {name}
        </AppText>
        {children}
      </Column>
      <ChevronRight size={20} color={colors.textMuted} />
    </Touchable>
  );
}

function SightingHeading({ sighting }: { sighting: Sighting }) {
  const { scientificName, conservationStatus } = sighting.species;
  return (
    <>
      <SpeciesLink record={sighting} scientificName={scientificName}>
        <AppText variant="scientific" color="textSecondary">
          {scientificName}
        </AppText>
      </SpeciesLink>
      <SpeciesStatusTags
        conservationStatus={conservationStatus}
        regionalStatus={sighting.regionalStatus}
      />
      <AppText color="textSecondary">{describeIdentification(sighting)}</AppText>
    </>
  );
}

function TitledNote({ text }: { text: string }) {
  const [firstLine = ''] = text.split('\n');
  const title = firstLine.length <= MAX_TITLE_LENGTH ? firstLine : '';
  const body = text.slice(title.length).trim();
  if (text === '') return null;
  return (
    <Card gap="xs">
      {title !== '' && (
        <AppText variant="heading" selectable>
          {title}
        </AppText>
      )}
      {body !== '' && (
        <AppText variant="body" selectable>
          {body}
        </AppText>
      )}
    </Card>
  );
}

/** The note of `record`, below its species if it has one. */
export function RecordSummary({ record }: { record: JournalRecord }) {
  if (getSpeciesName(record) === null) return <TitledNote text={record.text} />;
  return (
    <Card gap="md">
      {record.type === 'sighting' && <SightingHeading sighting={record} />}
      {'speciesName' in record && (
        <SpeciesLink record={record} scientificName={record.speciesName}>
          {record.quantity && (
            <AppText variant="bodyStrong" color="primary">
              {formatQuantity(record.quantity)}
            </AppText>
          )}
        </SpeciesLink>
      )}
      {record.text !== '' && (
        <>
          <Divider />
          <AppText variant="body" selectable>
            {record.text}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
});
