import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Notice } from '@/components/ui';
import { useUnsyncedItems } from '@/features/journal/hooks/useJournalOutbox';
import { formatCount } from '@domain/format/numbers';

/** The server builds the report, so it omits the changes that are still in the outbox. */
export function UnsyncedNotice({ fieldId }: { fieldId: string }) {
  const items = [...useUnsyncedItems().values()].filter(item => item?.record.fieldId === fieldId);
  if (items.length === 0) return null;
  return (
    <Notice
      tone="amber"
      icon={CloudUpload}
      title={`${formatCount(items.length, 'entry hasn’t', 'entries haven’t')} synced yet`}
      message="The report only includes synced entries."
    />
  );
}
