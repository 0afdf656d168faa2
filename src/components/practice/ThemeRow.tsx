import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import type { Theme } from '../../schemas/content';
import { ListRow } from '../ui/ListRow';
import { THEME_ICONS } from './themeIcons';

interface ThemeRowProps {
  theme: Theme;
  isSuggested?: boolean;
  subtitle: string;
}

export const ThemeRow = memo(function ThemeRow({
  theme,
  isSuggested = false,
  subtitle,
}: ThemeRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={THEME_ICONS[theme.id]}
      tone={isSuggested ? 'accent' : 'primary'}
      title={theme.title}
      subtitle={subtitle}
      badge={isSuggested ? translate('practice.suggested') : undefined}
      onPress={() => navigation.navigate('Situation', { themeId: theme.id })}
    />
  );
});
