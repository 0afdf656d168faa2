import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Theme } from '../../schemas/content';
import { ThemeIllustration } from '../scenery/ThemeIllustration';
import { ListRow } from '../ui/ListRow';

export function ThemeRow({ theme, subtitle }: { theme: Theme; subtitle: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <View className="h-14 w-14 overflow-hidden rounded-tile">
          <ThemeIllustration themeId={theme.id} />
        </View>
      }
      title={theme.title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Theme', { themeId: theme.id })}
    />
  );
}
