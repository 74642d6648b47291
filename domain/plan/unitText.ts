import type { UnitSystem } from '../format/units';

export function buildInEachUnitSystem<Value>(
  buildValue: (unitSystem: UnitSystem) => Value,
): Record<UnitSystem, Value> {
  return { metric: buildValue('metric'), imperial: buildValue('imperial') };
}

/** Resolves each `{10 m|35 ft}` in `template`. Advice needs a round figure in both systems. */
export function resolveUnits(template: string, unitSystem: UnitSystem): string {
  return template.replace(/\{([^|}]+)\|([^}]+)\}/g, unitSystem === 'metric' ? '$1' : '$2');
}
