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

export function SpeciesStatusTags({ conservationStatus, regionalStatus }: SpeciesStatusTagsProps) {
  return (
    <Row wrap gap="sm">
      {regionalStatus && (
        <Tag
          label={formatRegionalStatus(regionalStatus)}
          {...NATIVE_STATUS_APPEARANCES[regionalStatus.nativeStatus]}
        />
      )}
      <ConservationTag status={conservationStatus} />
    </Row>
  );
}
