import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { Card, IconTile, ListRow } from '@/components/ui';
import type { PlantHealth } from '@domain/identification/identification';

const APPEARANCES = {
  healthy: { title: 'Looks healthy', icon: HeartPulse, tone: 'green' },
  stressed: { title: 'Looks stressed', icon: HeartCrack, tone: 'amber' },
  unknown: { title: 'Health unclear from this photo', icon: CircleQuestionMark, tone: 'neutral' },
} as const;

export function PlantHealthCard({ health, note }: { health: PlantHealth; note: string | null }) {
  const { title, icon, tone } = APPEARANCES[health];
  return (
    <Card padding="rows">
      <ListRow
        title={title}
        subtitle={note ?? undefined}
        leading={<IconTile icon={icon} tone={tone} />}
      />
    </Card>
  );
}
