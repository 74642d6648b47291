import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import {
  getConservationAppearance,
  NATIVE_STATUS_APPEARANCES,
} from '@/components/species/statusAppearances';
import { Row, Tag } from '@/components/ui';
import { spacing } from '@/theme';
import { formatQuantity } from '@domain/journal/labels';
import type { JournalRecord, Sighting } from '@domain/journal/record';
import { isAtRisk } from '@domain/species/species';
import { formatRegionalStatus } from '@domain/species/statusLabels';

import type { JournalItem } from '../services/journalItems';
import { RECORD_TYPE_APPEARANCES } from './recordTypeAppearances';

type TagProps = ComponentProps<typeof Tag>;

const STATUS_TAGS: Record<JournalItem['status'], TagProps | null> = {
  synced: null,
  pending: { label: 'Pending', tone: 'amber', icon: CloudUpload },
  rejected: { label: 'Not synced', tone: 'red', icon: CircleAlert },
};
const NO_LOCATION_TAG: TagProps = { label: 'No location', tone: 'neutral', icon: MapPinOff };
const REPEAT_PHOTO_TAG: TagProps = { label: 'Repeat photo', tone: 'violet', icon: Repeat };

function getSightingTag({
  species: { conservationStatus },
  regionalStatus: { nativeStatus },
}: Sighting): TagProps | null {
  if (isAtRisk(conservationStatus))
    return { label: 'At risk', ...getConservationAppearance(conservationStatus) };
  if (nativeStatus === 'unknown') return null;
  const label = formatRegionalStatus({ nativeStatus, regionName: null });
  return { label, ...NATIVE_STATUS_APPEARANCES[nativeStatus] };
}

function getContentTag(record: JournalRecord): TagProps | null {
  switch (record.type) {
    case 'sighting':
      return getSightingTag(record);
    case 'photo':
      return record.seriesId === record.id ? null : REPEAT_PHOTO_TAG;
    case 'planting':
    case 'cover_crop':
      return (
        record.quantity && {
          label: formatQuantity(record.quantity),
          ...RECORD_TYPE_APPEARANCES[record.type],
        }
      );
    default:
      return null;
  }
}

export function RecordTags({ item: { record, status } }: { item: JournalItem }) {
  const tags = [
    STATUS_TAGS[status],
    getContentTag(record),
    record.location ? null : NO_LOCATION_TAG,
  ].filter(tag => tag !== null);
  if (tags.length === 0) return null;
  return (
    <Row wrap gap="xs" style={styles.tags}>
      {tags.map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: spacing.xxs },
});
