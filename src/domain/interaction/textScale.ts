import { TEXT_SCALE_MAX } from '../../schemas/settings';

/**
 * Returns the combined scale. `fontScale` always applies, and `appScale` raises it up to
 * `TEXT_SCALE_MAX`.
 */
export function combineTextScales(fontScale: number, appScale: number): number {
  return Math.min(fontScale * appScale, Math.max(fontScale, TEXT_SCALE_MAX));
}
