import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getThemes } from '../../content/bundledContent';
import { countSeenByTheme } from '../../domain/practice/practice';
import { useAppearance } from '../../hooks/useAppearance';
import { usePracticeStore, useSelfCheckStore } from '../../hooks/useStores';
import { ThemeTile } from './ThemeTile';

/** The themes as tiles, in two columns, or in one under large text. It loads no situation file. */
export const ThemeGrid = memo(function ThemeGrid(): ReactElement {
  const { isLargeText } = useAppearance();
  const topThemes = useSelfCheckStore(({ latest }) => latest?.topThemes);
  const seenCounts = countSeenByTheme(usePracticeStore((state) => state.seenIds));
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {getThemes().map((theme) => (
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
