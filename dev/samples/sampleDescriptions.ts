import type { SpeciesDescription } from '@domain/species/speciesProfile';

type DescriptionRow = [
  appearance: string,
  habitat: string,
  wildlifeValue: string,
  facts: Record<string, string>,
];

/** Model-written text for the species that the sample camera, the seed and Explore show first. */
const DESCRIPTION_ROWS: Record<string, DescriptionRow> = {
  'Tradescantia ohiensis': [
    'A prairie perennial with blue-green, grassy leaves. Its three-petaled violet flowers open at dawn and close by afternoon.',
    'Prairies, roadsides and sunny woodland edges.',
    'Bumble bees and hoverflies gather its pollen.',
    { Blooms: 'Early summer', Height: '75 cm (30 in)', Light: 'Full sun' },
  ],
  'Danaus plexippus': [
    'A large orange butterfly with black veins and white-spotted borders. It glides with its wings in a shallow V.',
    'Meadows, roadsides and gardens, wherever milkweed grows.',
    'Adults pollinate late flowers. Caterpillars feed only on milkweed.',
    { Wingspan: '10 cm (4 in)', Active: 'Spring to fall', Host: 'Milkweeds' },
  ],
  'Lythrum salicaria': [
    'A tall, square-stemmed perennial with dense spikes of magenta flowers. One rootstock can send up thirty stems.',
    'Marshes, ditches, lake shores and wet meadows.',
    'Bees visit the flowers, but dense stands crowd out the sedges that marsh birds nest in.',
    { Blooms: 'Late summer', Height: '1.5 m (5 ft)', Soil: 'Wet' },
  ],
  'Turdus migratorius': [
    'A gray-backed thrush with a brick-red breast and a yellow bill. It runs, stops and tilts its head as it hunts.',
    'Lawns, fields, orchards and open woods.',
    'It spreads the seeds of wild cherry, dogwood and juniper.',
    { Length: '25 cm (10 in)', Song: 'A cheery carol', Nest: 'A mud cup' },
  ],
  'Bombus affinis': [
    'A stout bumble bee with an all-black head. Workers and males have a rusty patch in the yellow of the abdomen.',
    'Prairies, woodland edges and gardens that flower from early spring to fall.',
    'It shakes pollen loose by buzzing, which many wildflowers depend on.',
    { Length: '15 mm (0.6 in)', Active: 'Spring to fall', Nest: 'Underground' },
  ],
  'Echinacea purpurea': [
    'A sturdy perennial with rough leaves. Drooping pink-purple rays surround a spiny, copper-colored cone.',
    'Moist prairies, open woods and gardens.',
    'Butterflies and bees take its nectar, and goldfinches pick its seeds in winter.',
    { Blooms: 'Midsummer', Height: '1 m (3 ft)', Light: 'Sun, light shade' },
  ],
  'Mertensia virginica': [
    'Pink buds open into nodding, sky-blue trumpets above soft oval leaves. The whole plant dies back by midsummer.',
    'Floodplain forests and rich, moist woods.',
    'An early source of nectar for queen bumble bees and hummingbirds.',
    { Blooms: 'Early spring', Height: '50 cm (20 in)', Light: 'Shade' },
  ],
  'Agelaius phoeniceus': [
    'Males are glossy black with red and yellow shoulder patches. Females are streaked brown, like a large sparrow.',
    'Cattail marshes, wet ditches and hayfields.',
    'It takes large numbers of insects while it raises its young.',
    { Length: '22 cm (9 in)', Song: 'Conk-la-ree', Nest: 'In cattails' },
  ],
  'Cardinalis cardinalis': [
    'A crested songbird with a thick orange bill. Males are brilliant red with a black face; females are warm brown.',
    'Thickets, hedgerows, woodland edges and gardens.',
    'It stays all winter and spreads the seeds of wild grape and dogwood.',
    { Length: '22 cm (9 in)', Song: 'Clear whistles', Nest: 'In shrubs' },
  ],
  'Emydoidea blandingii': [
    'A turtle with a bright yellow chin and throat. Its domed black shell is flecked with yellow.',
    'Shallow marshes and ponds with sandy uplands nearby for nesting.',
    'It feeds on crayfish and snails, and travels far between wetlands.',
    { Shell: '22 cm (9 in)', Lifespan: 'Over 70 years', Active: 'Spring to fall' },
  ],
};

export function findSampleDescription(scientificName: string): SpeciesDescription | undefined {
  const row = DESCRIPTION_ROWS[scientificName];
  if (!row) return undefined;
  const [appearance, habitat, wildlifeValue, factValues] = row;
  const facts = Object.entries(factValues).map(([label, value]) => ({ label, value }));
  return { appearance, habitat, wildlifeValue, facts };
}
