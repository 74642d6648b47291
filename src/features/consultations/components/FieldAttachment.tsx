import type { UseQueryResult } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import {
  ActionButton,
  Card,
  ErrorNotice,
  IconTile,
  ListRow,
  OptionSheet,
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

function SummaryPreview({ query }: { query: UseQueryResult<string> }) {
  if (query.isSuccess) return <TextCard title="What the ecologist will see" text={query.data} />;
  if (query.isError) {
    return (
      <>
        <ErrorNotice title="Couldn’t load this field’s summary" error={query.error} />
        <ActionButton
          label="Retry"
          variant="outline"
          icon={RefreshCw}
          onPress={() => void query.refetch()}
        />
      </>
    );
  }
  return (
    <SkeletonGroup>
      <SkeletonBlock height={160} radius="card" />
    </SkeletonGroup>
  );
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
      {field && <SummaryPreview query={summaryQuery} />}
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
