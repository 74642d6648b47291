import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { ActionButton, Column, Notice } from '@/components/ui';
import { useSnapshots } from '@/hooks/useSnapshots';
import type { Field } from '@domain/fields/field';
import { listChangedKinds } from '@domain/plan/dataChanges';
import type { Plan } from '@domain/plan/plan';
import { SNAPSHOT_KIND_LABELS } from '@domain/snapshots/kinds';
import { selectLandData } from '@domain/snapshots/snapshot';

interface NewerDataNoticeProps {
  field: Field;
  plan: Plan;
  /** Null when the user cannot make a plan. */
  onUpdate: (() => void) | null;
}

/** Renders nothing while `plan` matches the field's boundary and data. */
export function NewerDataNotice({ field, plan, onUpdate }: NewerDataNoticeProps) {
  const { snapshots } = useSnapshots(field);
  const changedKinds = listChangedKinds(plan, selectLandData(snapshots, field.boundaryVersion));
  const hasNewBoundary = plan.boundaryVersion !== field.boundaryVersion;
  if (!hasNewBoundary && changedKinds.length === 0) return null;

  const labels = changedKinds.map(kind => SNAPSHOT_KIND_LABELS[kind].toLowerCase());
  return (
    <Column gap="sm">
      <Notice
        title={hasNewBoundary ? 'The boundary has changed' : 'Newer data has arrived'}
        message={
          hasNewBoundary
            ? 'This plan was made for the old one.'
            : `Changed since this plan was made: ${labels.join(', ')}.`
        }
      />
      {onUpdate && (
        <ActionButton
          label="Update the plan"
          variant="outline"
          size="compact"
          icon={RefreshCw}
          onPress={onUpdate}
        />
      )}
    </Column>
  );
}
