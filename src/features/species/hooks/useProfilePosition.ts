import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/hooks/useDependencies';
import { useFields } from '@/hooks/useFields';
import { useSingleLocationFix } from '@/hooks/useSingleLocationFix';
import type { Position } from '@domain/geo/position';
import { roundPosition } from '@domain/geo/roundPosition';

/**
 * Returns the position whose region a profile describes: `routePosition`, else the phone's, else
 * that of the newest field. Reading a profile never prompts for the location permission.
 */
export function useProfilePosition(routePosition: Position | undefined): Position | null {
  const { permissions } = useDevice();
  const [newestField] = useFields();
  const { data: permission } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => permissions.check('location'),
    gcTime: 0,
  });
  const location = useSingleLocationFix(!routePosition && permission === 'granted');
  const isLocating = !permission || (permission === 'granted' && location.status === 'locating');
  const fallbackPosition = isLocating ? null : newestField?.centroid;

  const position = routePosition ?? location.position ?? fallbackPosition;
  return position ? roundPosition(position) : null;
}
