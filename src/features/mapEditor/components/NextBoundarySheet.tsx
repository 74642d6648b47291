import { ActionButton, AppText, Column, Row, Sheet } from '@/components/ui';

import type { SaveOutcome } from '../hooks/useSaveDraft';

interface NextBoundarySheetProps {
  outcome: SaveOutcome;
  onNext: () => void;
  onDone: () => void;
}

export function NextBoundarySheet({ outcome, onNext, onDone }: NextBoundarySheetProps) {
  const status = outcome.isQueued ? 'will be saved when you reconnect' : 'is saved';
  return (
    <Sheet title="Add another field?" onClose={onDone}>
      <AppText variant="body" color="textSecondary">
        {outcome.draft.name} {status}. The file holds another boundary.
      </AppText>
      <Row gap="md">
        <ActionButton label="Done" variant="outline" onPress={onDone} />
        <Column flex={1}>
          <ActionButton label="Show the next one" onPress={onNext} />
        </Column>
      </Row>
    </Sheet>
  );
}
