import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { countSeenSituations } from '../../domain/practice';
import { usePracticeStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Theme } from '../../schemas/content';
import { ListRow } from '../ui/ListRow';
import { THEME_ICONS } from './themeIcons';

interface ThemeRowProps {
  theme: Theme;
  isSuggested?: boolean;
  /** Replaces the count of seen situations. */
  subtitle?: string;
}

export function ThemeRow({ theme, isSuggested = false, subtitle }: ThemeRowProps): ReactElement {
  const navigation = useNavigation();
  const count = usePracticeStore(({ seenIds }) => countSeenSituations(seenIds, theme.id));
  return (
    <ListRow
      icon={THEME_ICONS[theme.id]}
      tone={isSuggested ? 'accent' : 'primary'}
      title={theme.title}
      subtitle={subtitle ?? translate('practice.seenCount', { count })}
      badge={isSuggested ? translate('practice.suggested') : undefined}
      onPress={() => navigation.navigate('Situation', { themeId: theme.id })}
    />
  );
}
