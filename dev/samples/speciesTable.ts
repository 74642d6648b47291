/**
 * Sample species by continent, most recorded first. Names, families and Red List categories are
 * model-labelled. `origin` is empty for a native species.
 */
export const SPECIES_TABLE_COLUMNS = 'scientificName,commonName,class,order,family,redList,origin';

export const SPECIES_TABLES = {
  americas: `
Mertensia virginica,Virginia bluebells,Magnoliopsida,Boraginales,Boraginaceae,,
Turdus migratorius,American robin,Aves,Passeriformes,Turdidae,LC,
Lythrum salicaria,Purple loosestrife,Magnoliopsida,Myrtales,Lythraceae,LC,invasive
Danaus plexippus,Monarch,Insecta,Lepidoptera,Nymphalidae,LC,
Cardinalis cardinalis,Northern cardinal,Aves,Passeriformes,Cardinalidae,LC,
Rudbeckia hirta,Black-eyed Susan,Magnoliopsida,Asterales,Asteraceae,,
Agelaius phoeniceus,Red-winged blackbird,Aves,Passeriformes,Icteridae,LC,
Echinacea purpurea,Purple coneflower,Magnoliopsida,Asterales,Asteraceae,,
Spinus tristis,American goldfinch,Aves,Passeriformes,Fringillidae,LC,
Bombus impatiens,Common eastern bumble bee,Insecta,Hymenoptera,Apidae,LC,
Tradescantia ohiensis,Ohio spiderwort,Liliopsida,Commelinales,Commelinaceae,,
Cyanocitta cristata,Blue jay,Aves,Passeriformes,Corvidae,LC,
Asclepias tuberosa,Butterfly milkweed,Magnoliopsida,Gentianales,Apocynaceae,,
Sialia sialis,Eastern bluebird,Aves,Passeriformes,Turdidae,LC,
Papilio glaucus,Eastern tiger swallowtail,Insecta,Lepidoptera,Papilionidae,LC,
Quercus alba,White oak,Magnoliopsida,Fagales,Fagaceae,LC,
Geothlypis trichas,Common yellowthroat,Aves,Passeriformes,Parulidae,LC,
Sylvilagus floridanus,Eastern cottontail,Mammalia,Lagomorpha,Leporidae,LC,
Lobelia cardinalis,Cardinal flower,Magnoliopsida,Asterales,Campanulaceae,LC,
Sturnella magna,Eastern meadowlark,Aves,Passeriformes,Icteridae,NT,
Coccinella septempunctata,Seven-spotted lady beetle,Insecta,Coleoptera,Coccinellidae,,introduced
Sanguinaria canadensis,Bloodroot,Magnoliopsida,Ranunculales,Papaveraceae,,
Taraxacum officinale,Common dandelion,Magnoliopsida,Asterales,Asteraceae,,invasive
Asclepias syriaca,Common milkweed,Magnoliopsida,Gentianales,Apocynaceae,,
Lithobates pipiens,Northern leopard frog,Amphibia,Anura,Ranidae,LC,
Andropogon gerardi,Big bluestem,Liliopsida,Poales,Poaceae,,
Argiope aurantia,Yellow garden spider,Arachnida,Araneae,Araneidae,,
Penstemon digitalis,Foxglove beardtongue,Magnoliopsida,Lamiales,Plantaginaceae,,
Cercis canadensis,Eastern redbud,Magnoliopsida,Fabales,Fabaceae,LC,
Acer saccharum,Sugar maple,Magnoliopsida,Sapindales,Sapindaceae,LC,
Vulpes vulpes,Red fox,Mammalia,Carnivora,Canidae,LC,
Tradescantia bracteata,Prairie spiderwort,Liliopsida,Commelinales,Commelinaceae,,
Tradescantia virginiana,Virginia spiderwort,Liliopsida,Commelinales,Commelinaceae,,
Amanita muscaria,Fly agaric,Agaricomycetes,Agaricales,Amanitaceae,,
Bombus affinis,Rusty patched bumble bee,Insecta,Hymenoptera,Apidae,CR,
Emydoidea blandingii,Blanding’s turtle,Reptilia,Testudines,Emydidae,EN,
Monarda fistulosa,Wild bergamot,Magnoliopsida,Lamiales,Lamiaceae,,
Impatiens capensis,Jewelweed,Magnoliopsida,Ericales,Balsaminaceae,LC,
Asclepias incarnata,Swamp milkweed,Magnoliopsida,Gentianales,Apocynaceae,LC,
Alliaria petiolata,Garlic mustard,Magnoliopsida,Brassicales,Brassicaceae,,invasive
Trifolium pratense,Red clover,Magnoliopsida,Fabales,Fabaceae,LC,invasive
Trifolium incarnatum,Crimson clover,Magnoliopsida,Fabales,Fabaceae,,introduced
Vicia villosa,Hairy vetch,Magnoliopsida,Fabales,Fabaceae,,invasive
Secale cereale,Cereal rye,Liliopsida,Poales,Poaceae,,invasive
Melospiza melodia,Song sparrow,Aves,Passeriformes,Passerellidae,LC,
Poecile atricapillus,Black-capped chickadee,Aves,Passeriformes,Paridae,LC,
Sturnus vulgaris,European starling,Aves,Passeriformes,Sturnidae,LC,invasive
Ardea herodias,Great blue heron,Aves,Pelecaniformes,Ardeidae,LC,
Haliaeetus leucocephalus,Bald eagle,Aves,Accipitriformes,Accipitridae,LC,
Apis mellifera,Western honey bee,Insecta,Hymenoptera,Apidae,,introduced
Anax junius,Common green darner,Insecta,Odonata,Aeshnidae,LC,
Odocoileus virginianus,White-tailed deer,Mammalia,Artiodactyla,Cervidae,LC,
Lepomis macrochirus,Bluegill,Teleostei,Centrarchiformes,Centrarchidae,LC,
Armadillidium vulgare,Common pill woodlouse,Malacostraca,Isopoda,Armadillidiidae,,introduced
Platanthera praeclara,Western prairie fringed orchid,Liliopsida,Asparagales,Orchidaceae,EN,`,

  africa: `
Leonotis nepetifolia,Lion’s ear,Magnoliopsida,Lamiales,Lamiaceae,,
Lantana camara,Common lantana,Magnoliopsida,Lamiales,Verbenaceae,,invasive
Lamprotornis superbus,Superb starling,Aves,Passeriformes,Sturnidae,LC,
Bostrychia hagedash,Hadada ibis,Aves,Pelecaniformes,Threskiornithidae,LC,
Thunbergia alata,Black-eyed Susan vine,Magnoliopsida,Lamiales,Acanthaceae,,
Pentas lanceolata,Egyptian starcluster,Magnoliopsida,Gentianales,Rubiaceae,,
Danaus chrysippus,Plain tiger,Insecta,Lepidoptera,Nymphalidae,LC,
Colobus guereza,Mantled guereza,Mammalia,Primates,Cercopithecidae,LC,
Balearica regulorum,Grey crowned crane,Aves,Gruiformes,Gruidae,EN,
Prunus africana,African cherry,Magnoliopsida,Rosales,Rosaceae,VU,`,

  eurasia: `
Papaver rhoeas,Common poppy,Magnoliopsida,Ranunculales,Papaveraceae,,
Impatiens glandulifera,Himalayan balsam,Magnoliopsida,Ericales,Balsaminaceae,,invasive
Turdus merula,Eurasian blackbird,Aves,Passeriformes,Turdidae,LC,
Erithacus rubecula,European robin,Aves,Passeriformes,Muscicapidae,LC,
Knautia arvensis,Field scabious,Magnoliopsida,Dipsacales,Caprifoliaceae,,
Leucanthemum vulgare,Oxeye daisy,Magnoliopsida,Asterales,Asteraceae,,
Aglais io,European peacock,Insecta,Lepidoptera,Nymphalidae,,
Capreolus capreolus,Roe deer,Mammalia,Artiodactyla,Cervidae,LC,
Streptopelia turtur,European turtle dove,Aves,Columbiformes,Columbidae,VU,
Cricetus cricetus,European hamster,Mammalia,Rodentia,Cricetidae,CR,`,
};

export type Continent = keyof typeof SPECIES_TABLES;
