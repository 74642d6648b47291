import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useField, useFields } from '@/hooks/useFields';
import { findContainingField } from '@domain/journal/fieldSuggestion';

/** The location of a new capture, and the chosen field or else the field that contains it. */
export function useCaptureSite() {
  const fields = useFields();
  const { status, fix } = useDeviceLocation(useIsFocused());
  /** Undefined until the user chooses; null when they choose no field. */
  const [chosenFieldId, chooseField] = useState<string | null>();
  const chosenField = useField(chosenFieldId);
  const containingField = fix && findContainingField(fields, fix.position);

  return {
    isLocating: status === 'locating',
    location: fix && { position: fix.position, accuracyMeters: fix.accuracyMeters },
    field: chosenFieldId === undefined ? containingField : chosenField,
    chooseField,
  };
}
export type CaptureSite = ReturnType<typeof useCaptureSite>;
