import type { LucideIcon, LucideProps } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Bug from 'lucide-react-native/icons/bug';
import Fish from 'lucide-react-native/icons/fish';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Snail from 'lucide-react-native/icons/snail';
import Squirrel from 'lucide-react-native/icons/squirrel';
import Turtle from 'lucide-react-native/icons/turtle';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/theme';
import type { SpeciesGroup } from '@domain/species/species';

/** Draws `pathData` on Lucide's grid, for the groups that Lucide has no icon for. */
function createOutlineIcon(pathData: string): LucideIcon {
  return forwardRef<Svg, LucideProps>(({ size = 24, color, strokeWidth = 2 }, ref) => (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d={pathData}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  ));
}

const Frog = createOutlineIcon(
  'M4.2 10.2A3.4 3.4 0 1 1 10.3 7.5h3.4a3.4 3.4 0 1 1 6.1 2.7C21.2 11.3 22 12.6 22 14c0 3.6-4.5 6-10 6S2 17.6 2 14c0-1.4.8-2.7 2.2-3.8ZM7 8h.01M17 8h.01M7 14.5c3 2.3 7 2.3 10 0',
);
const Mushroom = createOutlineIcon(
  'M3 12a9 9 0 0 1 18 0 1.5 1.5 0 0 1-1.5 1.5h-15A1.5 1.5 0 0 1 3 12ZM10 13.5 9.3 19a2 2 0 0 0 2 2h1.4a2 2 0 0 0 2-2L14 13.5M8 9.5h.01M12 7h.01M16 9.5h.01',
);
const Spider = createOutlineIcon(
  'M12 11a2 2 0 1 0 0-4 2 2 0 0 0 0 4 3.2 4 0 1 0 0 8 3.2 4 0 0 0 0-8M10.5 7.5 8 5.5V2.5M13.5 7.5 16 5.5V2.5M10 10 5.5 9.5 3 6.5M14 10l4.5-.5L21 6.5M9 13l-4 .5-3 3M15 13l4 .5 3 3M9 16.5 6.5 18 6 21.5M15 16.5l2.5 1.5.5 3.5',
);

export const SPECIES_GROUP_ICONS: Record<SpeciesGroup, LucideIcon> = {
  plants: Flower2,
  birds: Bird,
  insects: Bug,
  mammals: Squirrel,
  reptiles: Turtle,
  amphibians: Frog,
  fishes: Fish,
  arachnids: Spider,
  fungi: Mushroom,
  other: Snail,
};

export const SPECIES_GROUP_TONES: Record<SpeciesGroup, Tone> = {
  plants: 'green',
  birds: 'blue',
  insects: 'gold',
  mammals: 'amber',
  reptiles: 'green',
  amphibians: 'green',
  fishes: 'blue',
  arachnids: 'violet',
  fungi: 'amber',
  other: 'violet',
};
