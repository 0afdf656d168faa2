import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { ColorSchemeScope } from '../components/ui/ColorSchemeScope';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { translate } from '../i18n/translate';
import type { TabName } from './routes/tabRoutes';

/** Five labels share one row, so their text scale is limited to this value. */
const LABEL_MAX_TEXT_SCALE = 1.25;

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  Practice: MessagesSquare,
  Sos: Wind,
  Diary: NotebookPen,
  Friends: Users,
};

function isTabName(name: string): name is TabName {
  return name in TAB_ICONS;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const selectedName = state.routes[state.index]?.name;
  return (
    <ColorSchemeScope isDark={selectedName === 'Sos'} className="border-t border-border bg-surface">
      <View
        role="tablist"
        className="w-full max-w-column flex-row self-center pt-1.5"
        style={{ paddingBottom: Math.max(insets.bottom, 6) }}
      >
        {state.routeNames.filter(isTabName).map((name) => {
          const label = translate(`common.tabs.${name}`);
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5"
            >
              <View
                className={`h-8 w-14 items-center justify-center overflow-hidden rounded-full ${isSelected ? 'bg-primaryTint' : 'bg-transparent'}`}
              >
                <Icon icon={TAB_ICONS[name]} color={color} />
              </View>
              <AppText variant="small" color={color} maxScale={LABEL_MAX_TEXT_SCALE}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ColorSchemeScope>
  );
}
