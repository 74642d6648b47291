import { useMemo, useState } from 'react';

import { useField } from '@/hooks/useFields';
import { useSingleLocationFix } from '@/hooks/useSingleLocationFix';
import type { Field } from '@domain/fields/field';
import type { Position } from '@domain/geo/position';

/** The center of a search: `field`, or the user when `field` is null. */
export interface ExploreOrigin {
  field: Field | null;
  position: Position;
}

export function useExploreOrigin() {
  const [fieldId, setFieldId] = useState<string | null>(null);
  const field = useField(fieldId);
  const location = useSingleLocationFix(field === null);
  const position = field?.centroid ?? location.position;
  const origin = useMemo(() => position && { field, position }, [field, position]);
  return { origin, locationStatus: location.status, setFieldId };
}
