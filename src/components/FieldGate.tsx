import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { useField } from '@/hooks/useFields';
import { FIELD_ACCESS_REFUSALS, type Field } from '@domain/fields/field';

import { MessagePanel, ScreenLayout } from './ui';

interface FieldGateProps {
  fieldId: string;
  children: (field: Field) => ReactNode;
}

/** Renders a screen about one field, or an explanation once the user has lost access to it. */
export function FieldGate({ fieldId, children }: FieldGateProps) {
  const field = useField(fieldId);
  if (field) return children(field);
  return (
    <ScreenLayout title="Field">
      <MessagePanel
        icon={MapPinOff}
        tone="neutral"
        title="This field is gone"
        message={`${FIELD_ACCESS_REFUSALS.notMember.userMessage} Your own journal entries are safe.`}
      />
    </ScreenLayout>
  );
}
