import { ChipScroller, ChoiceChip } from '@/components/ui';
import type { SpeciesSection } from '@domain/explore/speciesSections';

interface SectionChipsProps {
  sections: SpeciesSection[];
  totalCount: number;
  /** Null selects all species. */
  selectedId: SpeciesSection['id'] | null;
  onSelect: (sectionId: SpeciesSection['id'] | null) => void;
}

export function SectionChips({ sections, totalCount, selectedId, onSelect }: SectionChipsProps) {
  if (sections.length === 0) return null;
  return (
    <ChipScroller>
      <ChoiceChip
        label="All"
        count={totalCount}
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {sections.map(({ id, title, species }) => (
        <ChoiceChip
          key={id}
          label={title}
          count={species.length}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
}
