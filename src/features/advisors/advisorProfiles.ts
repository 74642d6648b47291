import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Bug from 'lucide-react-native/icons/bug';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Clover from 'lucide-react-native/icons/clover';
import Droplets from 'lucide-react-native/icons/droplets';
import Feather from 'lucide-react-native/icons/feather';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Leaf from 'lucide-react-native/icons/leaf';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Shovel from 'lucide-react-native/icons/shovel';
import Sprout from 'lucide-react-native/icons/sprout';

import type { ColorName, Tone } from '@/theme';
import type { Agent } from '@domain/advisors/agent';

interface AdvisorProfile {
  topics: string;
  icon: LucideIcon;
  motifIcons: [LucideIcon, LucideIcon];
  tone: Tone;
  color: ColorName;
}

export const ADVISOR_PROFILES: Record<Agent, AdvisorProfile> = {
  ecologist_botanist: {
    topics: 'Native plants, weeds and seed mixes',
    icon: Sprout,
    motifIcons: [Leaf, Clover],
    tone: 'green',
    color: 'primary',
  },
  conservation_biologist: {
    topics: 'Wildlife, habitat and species at risk',
    icon: Bird,
    motifIcons: [PawPrint, Feather],
    tone: 'amber',
    color: 'amber',
  },
  entomologist: {
    topics: 'Bees, butterflies, crop pests and the insects that eat them',
    icon: Bug,
    motifIcons: [Flower2, Hexagon],
    tone: 'violet',
    color: 'violet',
  },
  soil_water: {
    topics: 'Drainage, erosion and drought',
    icon: Droplets,
    motifIcons: [CloudRain, Shovel],
    tone: 'blue',
    color: 'blue',
  },
};
