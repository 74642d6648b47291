import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider, IconTile, ListRow, Sheet } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { RECORD_TYPE_LABELS } from '@domain/journal/labels';
import { entryTypeSchema, type EntryType } from '@domain/journal/record';

import { RECORD_TYPE_APPEARANCES } from '../recordTypeAppearances';

const DESCRIPTIONS: Record<EntryType, string> = {
  note: 'Write down what you saw or did',
  photo: 'Take one or choose from your gallery',
  audio: 'Record a voice note or the sounds around you',
  planting: 'Log the species and how many went in',
  cover_crop: 'Log the seed mix and its rate',
};

export function AddEntrySheet({ fieldId, onClose }: { fieldId?: string; onClose: () => void }) {
  const navigation = useAppNavigation();

  function handleSelect(type: EntryType) {
    onClose();
    navigation.navigate('JournalEditor', { type, fieldId });
  }

  return (
    <Sheet title="Add to your journal" subtitle="Works without a signal" onClose={onClose}>
      <View>
        {entryTypeSchema.options.map((type, index) => (
          <Fragment key={type}>
            {index > 0 && <Divider />}
            <ListRow
              title={RECORD_TYPE_LABELS[type]}
              subtitle={DESCRIPTIONS[type]}
              leading={<IconTile {...RECORD_TYPE_APPEARANCES[type]} size={44} />}
              onPress={() => handleSelect(type)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
