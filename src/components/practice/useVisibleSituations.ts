import { useMemo } from 'react';

import { useThemeFilter } from '../../hooks/useThemeFilter';
import type { Situation } from '../../schemas/content';

interface VisibleSituations {
  situations: readonly Situation[];
  /** The number of situations that belong to a hidden theme. */
  hiddenCount: number;
}

export function useVisibleSituations(allSituations: readonly Situation[]): VisibleSituations {
  const { isThemeVisible, loadStatus } = useThemeFilter();
  const situations = useMemo(
    () => allSituations.filter(({ themeId }) => isThemeVisible(themeId)),
    [allSituations, isThemeVisible],
  );
  const hiddenCount = loadStatus === 'loading' ? 0 : allSituations.length - situations.length;
  return { situations, hiddenCount };
}
