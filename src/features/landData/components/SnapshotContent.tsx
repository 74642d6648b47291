import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { Field } from '@domain/fields/field';
import { listCaveats } from '@domain/snapshots/caveats';
import type { LandData } from '@domain/snapshots/snapshot';
import { summarizePayload } from '@domain/snapshots/summary';

import type { SnapshotState } from '../hooks/useSnapshotRefresh';
import { PayloadView } from '../kinds/PayloadView';
import { Footnote } from './Footnote';
import { SnapshotFailure } from './SnapshotFailure';
import { SnapshotFooter } from './SnapshotFooter';
import { SnapshotHeadline } from './SnapshotHeadline';
import { SnapshotSkeleton } from './SnapshotSkeleton';

interface SnapshotContentProps {
  field: Field;
  state: SnapshotState;
  landData: LandData;
  graphic: 'CardGraphic' | 'DetailGraphic';
}

/** The value of a snapshot, or the reason that it has none. */
export function SnapshotContent({ field, state, landData, graphic }: SnapshotContentProps) {
  const isOnline = useIsOnline();
  const unitSystem = useUnitSystem();
  const { snapshot } = state;

  if (!snapshot?.payload) return <MissingValue state={state} isOnline={isOnline} />;

  const { kind, payload } = snapshot;
  return (
    <>
      <SnapshotHeadline
        summary={summarizePayload(kind, payload, unitSystem)}
        tag={<PayloadView part="HeadlineTag" kind={kind} payload={payload} field={field} />}
      />
      <PayloadView part={graphic} kind={kind} payload={payload} field={field} />
      {listCaveats(snapshot, landData).map(caveat => (
        <Footnote key={caveat} text={caveat} />
      ))}
      {isOnline && <SnapshotFailure state={state} />}
      <SnapshotFooter snapshot={snapshot} />
    </>
  );
}

function MissingValue({ state, isOnline }: { state: SnapshotState; isOnline: boolean }) {
  if (state.snapshot?.status === 'unavailable') {
    return (
      <>
        <Notice
          tone="neutral"
          icon={MapPinOff}
          title="Not covered here"
          message="The source has no data for this area."
        />
        <SnapshotFooter snapshot={state.snapshot} />
      </>
    );
  }
  if (!isOnline) {
    return <Notice tone="amber" icon={CloudOff} message="This will load when you reconnect." />;
  }
  return state.failureMessage === null ? <SnapshotSkeleton /> : <SnapshotFailure state={state} />;
}
