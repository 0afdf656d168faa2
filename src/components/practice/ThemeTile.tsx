import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { Theme } from '../../schemas/content';
import { ThemeIllustration } from '../scenery/ThemeIllustration';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { TouchableCard } from '../ui/Card';
import { joinLabels } from '../ui/joinLabels';

const PICTURE_STYLE = { aspectRatio: 1.7 };

interface ThemeTileProps {
  theme: Theme;
  seenCount: number;
  isSuggested: boolean;
}

export const ThemeTile = memo(function ThemeTile({
  theme,
  seenCount,
  isSuggested,
}: ThemeTileProps): ReactElement {
  const navigation = useNavigation();
  const badge = isSuggested ? translate('practice.suggested') : undefined;
  return (
    <TouchableCard
      label={joinLabels(theme.title, translate('practice.seenCount', { count: seenCount }), badge)}
      onPress={() => navigation.navigate('Theme', { themeId: theme.id })}
      className="grow overflow-hidden"
    >
      <View className="w-full items-start p-2.5" style={PICTURE_STYLE}>
        <ThemeIllustration themeId={theme.id} />
        {badge && <Badge label={badge} />}
      </View>
      <View className="px-3.5 pb-3 pt-2.5">
        <AppText variant="strong">{theme.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {translate('practice.shortSeenCount', { count: seenCount })}
        </AppText>
      </View>
    </TouchableCard>
  );
});
