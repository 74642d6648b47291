import type { UnitSystem } from '@domain/format/units';

import { createRequiredContext } from './createRequiredContext';

interface UnitSystemSetting {
  unitSystem: UnitSystem;
  setUnitSystem: (unitSystem: UnitSystem) => void;
}

export const [UnitSystemContext, useUnitSystemSetting] =
  createRequiredContext<UnitSystemSetting>('UnitSystemContext');

export function useUnitSystem(): UnitSystem {
  return useUnitSystemSetting().unitSystem;
}
