import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Scale from 'lucide-react-native/icons/scale';
import Sigma from 'lucide-react-native/icons/sigma';

import { Column, IconTile, ListRow, Notice, Sheet } from '@/components/ui';
import { SCORE_DISCLAIMER } from '@domain/scores/explainScore';

export function ScoringMethodSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="How scores work" onClose={onClose}>
      <Column>
        <ListRow
          leading={<IconTile icon={Sigma} />}
          title="Factors add up"
          subtitle="Each use has three to five factors from your land data. Each is rated from 0 to 100 and weighted by how much it matters."
        />
        <ListRow
          leading={<IconTile icon={Scale} tone="gold" />}
          title="Only suitable land counts"
          subtitle="A score shrinks when little of the field fits the use. No stream means no riparian score, and a prairie gets none for forest."
        />
        <ListRow
          leading={<IconTile icon={CircleDashed} tone="blue" />}
          title="Missing data is left out"
          subtitle="The other factors then count for more. With fewer than two, there is no score."
        />
      </Column>
      <Notice tone="neutral" message={SCORE_DISCLAIMER} />
    </Sheet>
  );
}
