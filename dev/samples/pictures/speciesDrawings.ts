import { PLANT_CATALOG } from '@domain/plants/catalog';
import type { FlowerColor, Plant } from '@domain/plants/plant';

import {
  drawBird,
  drawBumbleBee,
  drawButterfly,
  drawFox,
  drawFrog,
  drawLadyBeetle,
  drawOrbWeaver,
  drawRabbit,
  drawTurtle,
} from './animals';
import {
  drawBells,
  drawBlossom,
  drawBranch,
  drawClump,
  drawDaisy,
  drawFloweringTwig,
  drawLobedLeaf,
  drawSeedHead,
  drawSpike,
  drawToadstool,
  drawUmbel,
} from './plants';
import { drawBlade, fillPath, INK, strokePath } from './shapes';

const CREST = 'M-54-74L-10-104L-8-56Z';
const FACE_MASK = fillPath('M-63-66Q-40-72-32-54Q-46-46-52-32L-65-36Z', INK);
const COLLAR = strokePath('M-62-24Q-40-12-24-38', INK, 6);

const DRAWINGS: Record<string, string> = {
  'Tradescantia ohiensis': drawClump(drawBlossom('#7468e0', 3), 7),
  'Tradescantia bracteata': drawClump(drawBlossom('#c46fd0', 3), 7),
  'Tradescantia virginiana': drawClump(drawBlossom('#8a4fd0', 3), 9),
  'Echinacea purpurea': drawClump(drawDaisy('#e587b8', '#8a3f1c')),
  'Rudbeckia hirta': drawClump(drawDaisy('#f7bd26', '#38231a')),
  'Sanguinaria canadensis': drawClump(drawDaisy('#fffdf6', '#e9b425', 6), 36),
  'Taraxacum officinale': drawClump(drawDaisy('#fbd52e', '#f0b41c', 30)),
  'Asclepias tuberosa': drawClump(drawUmbel('#f5862a')),
  'Asclepias syriaca': drawClump(drawUmbel('#dba0b8'), 30),
  'Lobelia cardinalis': drawClump(drawSpike('#e02a2a')),
  'Lythrum salicaria': drawClump(drawSpike('#cf4fb8'), 11),
  'Penstemon digitalis': drawClump(drawSpike('#fbf3f8')),
  'Mertensia virginica': drawClump(drawBells('#7fa2f2'), 30),
  'Andropogon gerardi': drawClump(drawSeedHead('#8d4f66'), 5),
  'Quercus alba': drawBranch(drawLobedLeaf('oak', '#9cc653')),
  'Acer saccharum': drawBranch(drawLobedLeaf('maple', '#ec8a2e')),
  'Cercis canadensis': drawBranch(drawFloweringTwig('#e878bd')),
  'Amanita muscaria': drawToadstool(),
  'Turdus migratorius': drawBird({ body: '#504c4a', breast: '#dd6f32', beak: '#f2b632' }),
  'Agelaius phoeniceus': drawBird({
    body: '#22232a',
    markings: strokePath('M-2-6L16-16', '#f4c534', 16) + strokePath('M-5-14L10-21', '#dc3526', 17),
  }),
  'Cardinalis cardinalis': drawBird({
    body: '#d62f2a',
    beak: '#f58a3c',
    markings: fillPath(CREST, '#d62f2a') + FACE_MASK,
  }),
  'Sialia sialis': drawBird({ body: '#3f7ad6', breast: '#d9824a' }),
  'Spinus tristis': drawBird({
    body: '#f8d62c',
    wing: INK,
    beak: '#f09a52',
    markings: fillPath('M-63-62Q-54-84-32-81Q-42-68-63-62', INK),
  }),
  'Geothlypis trichas': drawBird({ body: '#8c8442', breast: '#f8d62c', markings: FACE_MASK }),
  'Sturnella magna': drawBird({ body: '#96774f', breast: '#f8cf2c', markings: COLLAR }),
  'Cyanocitta cristata': drawBird({
    body: '#5b8fdc',
    breast: '#eef0f4',
    markings: fillPath(CREST, '#5b8fdc') + COLLAR,
  }),
  'Danaus plexippus': drawButterfly('#f0862a', 2),
  'Papilio glaucus': drawButterfly('#f8dc52', 4.5),
  'Bombus affinis': drawBumbleBee('#c0702c'),
  'Bombus impatiens': drawBumbleBee(INK),
  'Coccinella septempunctata': drawLadyBeetle(),
  'Argiope aurantia': drawOrbWeaver(),
  'Emydoidea blandingii': drawTurtle(),
  'Lithobates pipiens': drawFrog(),
  'Sylvilagus floridanus': drawRabbit(),
  'Vulpes vulpes': drawFox(),
};

const PETAL_COLORS: Record<FlowerColor, string> = {
  white: '#fffdf6',
  yellow: '#f7c52e',
  orange: '#f5862a',
  red: '#e02a2a',
  pink: '#e587b8',
  purple: '#9a62d8',
  blue: '#6f96ee',
  green: '#c3d66a',
};

const DAISY_NAME_PATTERN =
  /aster|coneflower|sunflower|daisy|coreopsis|blanket|compass|oxeye|cup plant|marigold|balsamroot|sneezeweed/i;
const UMBEL_NAME_PATTERN =
  /milkweed|yarrow|alexander|pye|boneset|buckwheat|ironweed|mint|bergamot|balm|onion/i;
const SPIKE_NAME_PATTERN =
  /blazing|goldenrod|lupine|indigo|vervain|penstemon|beardtongue|clover|sage|hyssop|lobelia|root|fireweed/i;

function drawFlowerHead(commonName: string, color: string): string {
  if (DAISY_NAME_PATTERN.test(commonName)) return drawDaisy(color, '#8a5a1c');
  if (UMBEL_NAME_PATTERN.test(commonName)) return drawUmbel(color);
  return SPIKE_NAME_PATTERN.test(commonName) ? drawSpike(color) : drawBlossom(color, 5);
}

function drawCatalogPlant({
  scientificName,
  commonName,
  habit,
  flowerColor,
  bloomMonths,
}: Plant): string {
  const color = PETAL_COLORS[flowerColor];
  if (habit === 'wildflower') return drawClump(drawFlowerHead(commonName, color));
  if (habit === 'grass') return drawClump(drawSeedHead('#e2c27a'), 5);
  if (bloomMonths.length === 0) return drawBranch(drawSeedHead('#1f6b45'));
  if (scientificName.startsWith('Quercus')) return drawBranch(drawLobedLeaf('oak', '#9cc653'));
  if (scientificName.startsWith('Acer')) return drawBranch(drawLobedLeaf('maple', '#d9552e'));
  return drawBranch(
    flowerColor === 'green' ? drawBlade(84, 24, '#a6cf5e') : drawFloweringTwig(color),
  );
}

export function hasOwnDrawing(scientificName: string): boolean {
  return scientificName in DRAWINGS;
}

export function drawSpecies(scientificName: string): string {
  const plant = PLANT_CATALOG.find(entry => entry.scientificName === scientificName);
  return (
    DRAWINGS[scientificName] ??
    (plant ? drawCatalogPlant(plant) : drawClump(drawUmbel(PETAL_COLORS.white)))
  );
}
