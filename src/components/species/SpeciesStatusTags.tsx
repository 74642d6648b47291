import type { ConservationStatus, RegionalStatus } from '@domain/species/species';
import { formatConservationStatus, formatRegionalStatus } from '@domain/species/statusLabels';

import { Row, Tag } from '../ui';
import { getConservationAppearance, NATIVE_STATUS_APPEARANCES } from './statusAppearances';

interface SpeciesStatusTagsProps {
  conservationStatus: ConservationStatus | null;
  regionalStatus: RegionalStatus | null;
}

export function ConservationTag({ status }: { status: ConservationStatus | null }) {
  return <Tag label={formatConservationStatus(status)} {...getConservationAppearance(status)} />;
}

export function RegionalStatusTag({ status }: { status: RegionalStatus }) {
  const appearance = NATIVE_STATUS_APPEARANCES[status.nativeStatus];
  return <Tag label={formatRegionalStatus(status)} {...appearance} />;
}

export function SpeciesStatusTags({ conservationStatus, regionalStatus }: SpeciesStatusTagsProps) {
  return (
    <Row wrap gap="sm">
      {regionalStatus && <RegionalStatusTag status={regionalStatus} />}
      <ConservationTag status={conservationStatus} />
    </Row>
  );
}
