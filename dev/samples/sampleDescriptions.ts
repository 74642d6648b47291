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
  'Rudbeckia hirta': [
    'A bristly wildflower with golden rays around a dark, domed center.',
    'Prairies, old fields and roadsides.',
    'It hosts checkerspot caterpillars, and finches take its seeds.',
    { Blooms: 'Summer', Height: '60 cm (2 ft)', Light: 'Full sun' },
  ],
  'Sanguinaria canadensis': [
    'One white flower with a golden center rises inside a single, deeply lobed leaf.',
    'Rich woods and shaded stream banks.',
    'Early bees gather its pollen, and ants carry off its seeds.',
    { Blooms: 'Early spring', Height: '20 cm (8 in)', Light: 'Shade' },
  ],
  'Taraxacum officinale': [
    'A rosette of toothed leaves with yellow heads on hollow stalks. Each head ripens into a white globe of seeds.',
    'Lawns, pastures and disturbed ground.',
    'Bees and hoverflies visit it when little else is in flower.',
    { Blooms: 'Spring to fall', Height: '30 cm (1 ft)', Light: 'Full sun' },
  ],
  'Tradescantia bracteata': [
    'A low spiderwort with rose-violet flowers. Two long, broad bracts spread beneath its sticky, hairy buds.',
    'Prairies and sandy meadows.',
    'Bumble bees are its main pollinators.',
    { Blooms: 'Late spring', Height: '40 cm (16 in)', Light: 'Full sun' },
  ],
  'Tradescantia virginiana': [
    'A clumping spiderwort with bright green leaves, hairy buds and deep purple flowers.',
    'Open woods, thickets and moist meadows.',
    'Bumble bees and small solitary bees gather its pollen.',
    { Blooms: 'Late spring', Height: '60 cm (2 ft)', Light: 'Part shade' },
  ],
  'Spinus tristis': [
    'A small finch with a bouncing flight. Summer males are lemon yellow with a black cap and wings.',
    'Weedy fields, prairies and orchards.',
    'It nests late, when thistles and coneflowers set seed.',
    { Length: '12 cm (5 in)', Song: 'Twittering', Nest: 'In shrubs' },
  ],
  'Cyanocitta cristata': [
    'A bold, crested bird, blue above and white below, with a black necklace.',
    'Oak woods, forest edges and towns.',
    'It buries thousands of acorns a year, and many become oaks.',
    { Length: '28 cm (11 in)', Call: 'A loud jeer', Nest: 'In trees' },
  ],
  'Sialia sialis': [
    'A small thrush, royal blue above with a rusty throat and breast. It drops from a low perch to catch insects.',
    'Pastures, orchards and open country with scattered trees.',
    'It spreads the seeds of sumac, dogwood and cedar.',
    { Length: '18 cm (7 in)', Song: 'A soft warble', Nest: 'In cavities' },
  ],
  'Geothlypis trichas': [
    'An olive warbler with a bright yellow throat. Males wear a broad black mask.',
    'Marshes, wet thickets and tall prairie.',
    'It gleans insects and spiders from low, dense plants.',
    { Length: '12 cm (5 in)', Song: 'Witchety', Nest: 'Near the ground' },
  ],
  'Sturnella magna': [
    'A chunky, streaked bird with a black V on its yellow breast. It sings from fence posts.',
    'Large prairies, pastures and hayfields.',
    'It hunts grasshoppers, and its presence marks healthy grassland.',
    { Length: '23 cm (9 in)', Song: 'Slurred whistles', Nest: 'On the ground' },
  ],
  'Bombus impatiens': [
    'A bumble bee with a pale yellow thorax and a single yellow band on a black abdomen.',
    'Farms, gardens, prairies and woods.',
    'It pollinates a very wide range of wildflowers and crops.',
    { Length: '13 mm (0.5 in)', Active: 'Spring to fall', Nest: 'Underground' },
  ],
  'Papilio glaucus': [
    'A large yellow butterfly with black stripes and a tail on each hindwing. Some females are black.',
    'Broadleaf woods, river valleys and parks.',
    'Adults pollinate tall wildflowers such as Joe-Pye weed.',
    { Wingspan: '11 cm (4.5 in)', Active: 'Spring to fall', Host: 'Cherry, tulip tree' },
  ],
  'Coccinella septempunctata': [
    'A round red beetle with seven black spots and two white patches behind its head.',
    'Crops, meadows and gardens.',
    'Adults and larvae hunt aphids.',
    { Length: '7 mm (0.3 in)', Active: 'Spring to fall' },
  ],
  'Argiope aurantia': [
    'A large black and yellow spider that hangs head down in a round web with a white zigzag.',
    'Sunny meadows, field edges and gardens.',
    'It catches grasshoppers and flies, and birds raid its egg sacs in winter.',
    { Length: '25 mm (1 in)', Active: 'Late summer' },
  ],
  'Lithobates pipiens': [
    'A green or brown frog with round, pale-edged spots and two light ridges down its back.',
    'Marshes and ponds, and damp meadows in summer.',
    'It is prey for herons, snakes and mink.',
    { Length: '8 cm (3 in)', Call: 'A low snore' },
  ],
  'Sylvilagus floridanus': [
    'A gray-brown rabbit with a rusty nape and a white puff of a tail.',
    'Field edges, hedgerows and brushy meadows.',
    'It is a main prey of foxes, hawks and owls.',
    { Length: '40 cm (16 in)', Active: 'Dawn and dusk' },
  ],
  'Vulpes vulpes': [
    'A slender, rust-red fox with black legs and a white-tipped tail.',
    'Farmland, woodland edges and suburbs.',
    'It keeps mice, voles and rabbits in check.',
    { Length: '1 m (3 ft)', Active: 'Dusk to dawn' },
  ],
  'Amanita muscaria': [
    'A mushroom with a red, orange or yellow cap, flecked with white warts.',
    'Under birch, pine and spruce.',
    'It trades soil nutrients for sugar with the roots of trees.',
    { Cap: '15 cm (6 in)', Appears: 'Summer to fall' },
  ],
};

export function findSampleDescription(scientificName: string): SpeciesDescription | undefined {
  const row = DESCRIPTION_ROWS[scientificName];
  if (!row) return undefined;
  const [appearance, habitat, wildlifeValue, factValues] = row;
  const facts = Object.entries(factValues).map(([label, value]) => ({ label, value }));
  return { appearance, habitat, wildlifeValue, facts };
}
