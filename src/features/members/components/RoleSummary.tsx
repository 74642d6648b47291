import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { Card, Divider, IconTile, ListRow } from '@/components/ui';

export function RoleSummary() {
  return (
    <Card padding="rows">
      <ListRow
        leading={<IconTile icon={Eye} tone="blue" />}
        title="Editors see the whole field"
        subtitle="Its boundary, land data, scores, plan and journal, with entry locations"
      />
      <Divider />
      <ListRow
        leading={<IconTile icon={NotebookPen} />}
        title="Editors pitch in"
        subtitle="They add journal entries and have their own chats with the advisors"
      />
      <Divider />
      <ListRow
        leading={<IconTile icon={Lock} tone="gold" />}
        title="The owner decides"
        subtitle="Only the owner changes the boundary, plan or members, or deletes the field"
      />
    </Card>
  );
}
