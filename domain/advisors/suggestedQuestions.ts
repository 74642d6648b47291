import { formatShare } from '../format/numbers';
import { isInDrought } from '../plan/site';
import { COVER_CLASS_LABELS } from '../snapshots/presentation/landcover';
import { TEXTURE_CLASS_LABELS } from '../snapshots/presentation/soil';
import { listWaterFeatures } from '../snapshots/presentation/water';
import type { LandData } from '../snapshots/snapshot';
import { getDisplayName } from '../species/speciesNames';
import type { Agent } from './agent';

/** An entry is falsy when the field lacks the data that its question is about. */
type QuestionLister = (landData: LandData) => (string | false | null | undefined)[];

function findMainCover({ landcover }: LandData): string | undefined {
  const mainClass = landcover?.classes[0]?.coverClass;
  return mainClass && mainClass !== 'built'
    ? COVER_CLASS_LABELS[mainClass].toLowerCase()
    : undefined;
}

function findTexture({ soil }: LandData): string | null | undefined {
  return soil?.texture && TEXTURE_CLASS_LABELS[soil.texture.textureClass].toLowerCase();
}

const QUESTION_LISTERS: Record<Agent, QuestionLister> = {
  ecologist_botanist(landData) {
    const { vegetation } = landData;
    return [
      `Which native plants suit my ${findTexture(landData) ?? 'land'}?`,
      vegetation && `Is ${formatShare(vegetation.totalCoverPercent / 100)} plant cover healthy?`,
      `How do I keep weeds out of my ${findMainCover(landData) ?? 'land'}?`,
    ];
  },
  conservation_biologist(landData) {
    const atRiskSpecies = landData.occurrences?.atRiskSpecies ?? [];
    const species = atRiskSpecies.find(({ group }) => group !== 'insects');
    return [
      atRiskSpecies.length > 0 && 'Which at-risk species could live here?',
      species && `How can I help the ${getDisplayName(species)}?`,
      `How do I bring more wildlife to my ${findMainCover(landData) ?? 'land'}?`,
    ];
  },
  entomologist({ occurrences, landcover }) {
    const insect = occurrences?.atRiskSpecies.find(({ group }) => group === 'insects');
    const hasCrops = landcover?.classes.some(({ coverClass }) => coverClass === 'crop');
    return [
      insect && `How can I help the ${getDisplayName(insect)}?`,
      'How do I feed bees all season?',
      hasCrops ? 'How do I control crop pests and spare bees?' : 'Where could wild bees nest here?',
    ];
  },
  soil_water(landData) {
    const { drought, water } = landData;
    const nearestWater = water && listWaterFeatures(water)[0];
    const droughtQuestion = isInDrought(landData)
      ? 'What should I do in this drought?'
      : 'Is drought a problem here?';
    return [
      drought && droughtQuestion,
      `How do I improve my ${findTexture(landData) ?? 'soil'}?`,
      nearestWater && `How do I keep runoff out of ${nearestWater.name ?? 'the water'}?`,
    ];
  },
};

export function listSuggestedQuestions(agent: Agent, landData: LandData): string[] {
  const questions = [...QUESTION_LISTERS[agent](landData), 'What should I do first?'];
  return questions.filter(question => typeof question === 'string');
}
