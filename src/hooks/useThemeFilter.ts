import { useCallback } from 'react';

import type { ThemeId } from '../schemas/content';
import { type LoadStatus, useLoadOnFocus } from './useLoadOnFocus';
import { useHiddenThemeStore } from './useStores';

interface ThemeFilter {
  isThemeVisible(themeId: ThemeId): boolean;
  loadStatus: LoadStatus;
}

/**
 * Decides which themes a list may show. None is visible during the first read, so that a hidden
 * theme never flashes. All are visible if that read fails, so that Praticar still works.
 */
export function useThemeFilter(): ThemeFilter {
  const { hiddenThemeIds, loadHiddenThemes } = useHiddenThemeStore((state) => state);
  const readStatus = useLoadOnFocus(loadHiddenThemes);
  const loadStatus = hiddenThemeIds ? 'ready' : readStatus;
  const isThemeVisible = useCallback(
    (themeId: ThemeId) => loadStatus !== 'loading' && !hiddenThemeIds?.includes(themeId),
    [hiddenThemeIds, loadStatus],
  );
  return { isThemeVisible, loadStatus };
}
