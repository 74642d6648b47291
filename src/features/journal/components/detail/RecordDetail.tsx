import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Trash from 'lucide-react-native/icons/trash';

import { ActionButton, IconButton, Notice, ScreenLayout, ScreenScroll } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { RECORD_TYPE_LABELS } from '@domain/journal/labels';
import { isPhotoPoint } from '@domain/journal/photoPoint';
import { formatLocalDate } from '@domain/journal/zonedTime';

import { useRecordActions } from '../../hooks/useRecordActions';
import type { JournalItem } from '../../services/journalItems';
import { RecordFacts } from './RecordFacts';
import { RecordMediaView } from './RecordMediaView';
import { RecordSummary } from './RecordSummary';
import { RejectionCard } from './RejectionCard';

export function RecordDetail({ item }: { item: JournalItem }) {
  const { record, status } = item;
  const { editRecord, deleteRecord, identifyRecord, repeatPhoto } = useRecordActions(record);
  const isAuthor = record.userId === useAccount().userId;
  const canIdentify = isAuthor && (record.type === 'photo' || record.type === 'audio');

  return (
    <ScreenLayout
      title={RECORD_TYPE_LABELS[record.type]}
      subtitle={formatLocalDate(record.takenAt)}
      actions={
        isAuthor && (
          <>
            <IconButton icon={Pencil} label="Edit entry" variant="onDark" onPress={editRecord} />
            <IconButton icon={Trash} label="Delete entry" variant="onDark" onPress={deleteRecord} />
          </>
        )
      }
      footer={
        isPhotoPoint(record) && (
          <ActionButton label="Repeat this photo" icon={Repeat} onPress={repeatPhoto} />
        )
      }
    >
      <ScreenScroll>
        {status === 'rejected' && <RejectionCard item={item} />}
        {status === 'pending' && (
          <Notice
            tone="amber"
            icon={CloudUpload}
            title="Pending"
            message="Saved on this phone. It will sync by itself."
          />
        )}
        <RecordMediaView item={item} />
        <RecordSummary record={record} />
        {canIdentify && (
          <ActionButton
            label={record.type === 'photo' ? 'Identify the species' : 'Identify the bird call'}
            variant="tint"
            icon={ScanSearch}
            onPress={identifyRecord}
          />
        )}
        <RecordFacts record={record} isAuthorShown={!isAuthor} />
      </ScreenScroll>
    </ScreenLayout>
  );
}
