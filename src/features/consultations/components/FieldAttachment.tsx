import type { UseQueryResult } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';

import {
  Card,
  IconTile,
  ListRow,
  OptionSheet,
  QueryBoundary,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components/ui';
import { useFields } from '@/hooks/useFields';
import type { Field } from '@domain/fields/field';

import { TextCard } from './TextCard';

interface FieldAttachmentProps {
  field: Field | null;
  summaryQuery: UseQueryResult<string>;
  onChange: (fieldId: string | null) => void;
}

export function FieldAttachment({ field, summaryQuery, onChange }: FieldAttachmentProps) {
  const fields = useFields();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (fields.length === 0) return null;
  return (
    <>
      <Card padding="rows">
        <ListRow
          title={field?.name ?? 'Attach a field'}
          subtitle={field ? 'Attached' : 'Optional. Sends a summary of its land data.'}
          leading={<IconTile icon={MapIcon} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {field && (
        <QueryBoundary
          query={summaryQuery}
          offlineMessage="This field’s summary will load when you reconnect."
          skeleton={
            <SkeletonGroup>
              <SkeletonBlock height={160} radius="card" />
            </SkeletonGroup>
          }
        >
          {summary => <TextCard title="What the ecologist will see" text={summary} />}
        </QueryBoundary>
      )}
      {isPickerOpen && (
        <OptionSheet
          title="Attach a field"
          options={[{ id: null, name: 'No field' }, ...fields].map(({ id, name }) => ({
            label: name,
            isSelected: id === (field?.id ?? null),
            onSelect: () => onChange(id),
          }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
