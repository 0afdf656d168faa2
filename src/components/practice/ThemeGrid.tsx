import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getThemes } from '../../content/bundledContent';
import { countSeenByTheme } from '../../domain/practice/practice';
import { useAppearance } from '../../hooks/useAppearance';
import { usePracticeStore, useSelfCheckStore } from '../../hooks/useStores';
import { useThemeFilter } from '../../hooks/useThemeFilter';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { ThemeTile } from './ThemeTile';

/** The themes as tiles, in two columns, or in one under large text. It loads no situation file. */
export const ThemeGrid = memo(function ThemeGrid(): ReactElement {
  const { isLargeText } = useAppearance();
  const topThemes = useSelfCheckStore(({ latest }) => latest?.topThemes);
  const seenCounts = countSeenByTheme(usePracticeStore((state) => state.seenIds));
  const { isThemeVisible, loadStatus } = useThemeFilter();
  const themes = getThemes().filter(({ id }) => isThemeVisible(id));
  if (loadStatus === 'loading') return <Skeleton rowCount={4} />;
  if (themes.length === 0)
    return <Notice isStatic message={translate('practice.visibleThemes.noTheme')} />;

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {themes.map((theme) => (
        <View key={theme.id} className={`p-1.5 ${isLargeText ? 'w-full' : 'w-1/2'}`}>
          <ThemeTile
            theme={theme}
            seenCount={seenCounts.get(theme.id) ?? 0}
            isSuggested={topThemes?.includes(theme.id) ?? false}
          />
        </View>
      ))}
    </View>
  );
});
