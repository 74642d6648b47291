import type { PlanAction } from './plan';
import { PRACTICE_NAMES } from './practices';
import { FIELD_RULES, GARDEN_RULES } from './rules';
import type { ActionRule } from './rules/actionRule';
import { resolveSeason } from './seasons';
import { isGarden, isInDrought, isInUnitedStates, type Site } from './site';
import { formatSiteFact } from './siteFacts';
import { buildInEachUnitSystem, resolveUnits } from './unitText';

function buildAction(rule: ActionRule, site: Site): PlanAction {
  const { season, seasonMonths } = resolveSeason(rule.timing, site);
  const code = isInUnitedStates(site) ? rule.practiceCode : undefined;
  return {
    id: rule.id,
    title: rule.title,
    priority: rule.priority,
    season: rule.isDeferredByDrought && isInDrought(site) ? 'after_drought' : season,
    seasonMonths,
    reason: buildInEachUnitSystem(
      unitSystem => `${formatSiteFact(rule.facts, site, unitSystem)} ${rule.benefit}`,
    ),
    steps: buildInEachUnitSystem(unitSystem =>
      rule.steps.map(step => resolveUnits(step, unitSystem)),
    ),
    practice: code ? { code, name: PRACTICE_NAMES[code] } : null,
    evidenceType: rule.evidenceType,
    isDone: false,
  };
}

/** Returns the actions that suit `site` by priority, with those that drought defers last. */
export function selectActions(site: Site): PlanAction[] {
  const actions = (isGarden(site) ? GARDEN_RULES : FIELD_RULES)
    .filter(rule => rule.goals.includes(site.goal) && rule.isApplicable(site))
    .map(rule => buildAction(rule, site))
    .sort((first, second) => first.priority - second.priority);
  return [
    ...actions.filter(action => action.season !== 'after_drought'),
    ...actions.filter(action => action.season === 'after_drought'),
  ];
}
