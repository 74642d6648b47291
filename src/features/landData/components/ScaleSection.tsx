import { ColorSwatch } from '@/components/charts';
import { ListRow, Tag } from '@/components/ui';

import { RowSection } from './DetailSection';

interface ScaleSectionProps {
  steps: readonly { label: string; guidance: string; color: string; isCurrent: boolean }[];
}

export function ScaleSection({ steps }: ScaleSectionProps) {
  return (
    <RowSection title="The scale">
      {steps.map(({ label, guidance, color, isCurrent }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={guidance}
          leading={<ColorSwatch color={color} />}
          trailing={isCurrent && <Tag label="This field" />}
        />
      ))}
    </RowSection>
  );
}
