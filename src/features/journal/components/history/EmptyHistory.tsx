import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';

import { ActionButton, MessagePanel, OfflinePanel } from '@/components/ui';

interface EmptyHistoryProps {
  /** `unavailable`: offline, with nothing cached. `filtered`: no entry matches. */
  reason: 'unavailable' | 'filtered' | 'no_entries';
  onAdd: () => void;
  onClearFilters: () => void;
}

export function EmptyHistory({ reason, onAdd, onClearFilters }: EmptyHistoryProps) {
  switch (reason) {
    case 'unavailable':
      return (
        <OfflinePanel message="None of these entries are on this phone yet. You can still add new ones.">
          <ActionButton label="Add an entry" icon={Plus} onPress={onAdd} />
        </OfflinePanel>
      );
    case 'filtered':
      return (
        <MessagePanel
          icon={SearchX}
          tone="neutral"
          title="No entries match"
          message="Try another field, type or date."
        >
          <ActionButton label="Clear filters" variant="outline" onPress={onClearFilters} />
        </MessagePanel>
      );
    case 'no_entries':
      return (
        <MessagePanel
          icon={NotebookPen}
          title="Start your field journal"
          message="Log plantings, photos, sounds and notes. Each keeps its time and place as evidence of your work."
        >
          <ActionButton label="Add the first entry" icon={Plus} onPress={onAdd} />
        </MessagePanel>
      );
  }
}
