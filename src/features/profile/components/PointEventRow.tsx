import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { AppText, IconTile, ListRow } from '@/components/ui';
import type { Tone } from '@/theme';
import { formatNumber } from '@domain/format/numbers';
import type { PointEvent } from '@domain/points/points';

const APPEARANCES: Record<PointEvent['reason'], { label: string; icon: LucideIcon; tone: Tone }> = {
  new_species: { label: 'New species', icon: Sparkles, tone: 'gold' },
  task_done: { label: 'Plan task done', icon: ListChecks, tone: 'green' },
  story: { label: 'Story shared', icon: Mic, tone: 'violet' },
  sighting: { label: 'Sighting', icon: ScanSearch, tone: 'blue' },
  journal: { label: 'Journal entry', icon: NotebookPen, tone: 'neutral' },
  consultation: { label: 'Consultation redeemed', icon: MessagesSquare, tone: 'amber' },
};

interface PointEventRowProps extends Pick<PointEvent, 'reason' | 'amount'> {
  subtitle?: string;
}

export function PointEventRow({ reason, amount, subtitle }: PointEventRowProps) {
  const { label, icon, tone } = APPEARANCES[reason];
  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <AppText variant="heading" color={amount > 0 ? 'primary' : 'textSecondary'}>
          {amount > 0 && '+'}
          {formatNumber(amount)}
        </AppText>
      }
    />
  );
}
