import FileX from 'lucide-react-native/icons/file-x';

import { MessagePanel } from '@/components/ui';

export function MissingRecordPanel() {
  return (
    <MessagePanel
      icon={FileX}
      tone="neutral"
      title="This entry is gone"
      message="It was deleted or is no longer shared with you."
    />
  );
}
