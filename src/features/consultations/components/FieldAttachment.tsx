import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';

import {
  Card,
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
  /** Undefined while it loads. */
  summary: string | undefined;
  onChange: (fieldId: string | null) => void;
}

export function FieldAttachment({ field, summary, onChange }: FieldAttachmentProps) {
  const fields = useFields();
  const [isChoosing, setIsChoosing] = useState(false);

  if (fields.length === 0) return null;
  return (
    <>
      <Card padding="rows">
        <ListRow
          title={field?.name ?? 'Attach a field'}
          subtitle={field ? 'Attached' : 'Optional. Sends a summary of its land data.'}
          leading={<IconTile icon={MapIcon} />}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      {summary !== undefined && <TextCard title="What the ecologist will see" text={summary} />}
      {field && summary === undefined && (
        <SkeletonGroup>
          <SkeletonBlock height={160} radius="card" />
        </SkeletonGroup>
      )}
      {isChoosing && (
        <OptionSheet
          title="Attach a field"
          options={[{ id: null, name: 'No field' }, ...fields].map(({ id, name }) => ({
            label: name,
            isSelected: id === (field?.id ?? null),
            onSelect: () => onChange(id),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
