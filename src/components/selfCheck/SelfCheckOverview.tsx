import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { THEME_IDS } from '../../schemas/content';
import { THEME_ICONS } from '../practice/themeIcons';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Icon } from '../ui/Icon';

const ICON_ROWS = [THEME_IDS.slice(0, 6), THEME_IDS.slice(6)];

export function SelfCheckOverview(): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <Card variant="flush">
      {!isLargeText && (
        <View className="gap-1 bg-primaryTint py-5">
          {ICON_ROWS.map((themeIds, rowIndex) => (
            <View key={rowIndex} className="flex-row justify-center gap-2">
              {themeIds.map((themeId) => (
                <View key={themeId} className="rounded-full bg-surface p-2">
                  <Icon icon={THEME_ICONS[themeId]} color="primary" size={20} />
                </View>
              ))}
            </View>
          ))}
        </View>
      )}
      <View className="gap-3 p-5">
        <AppText role="heading" variant="scene">
          {translate('selfCheck.introduction.heading', { count: THEME_IDS.length })}
        </AppText>
        <AppText>{translate('selfCheck.introduction.body')}</AppText>
        <FactRow icon={Clock} text={translate('selfCheck.introduction.pace')} />
        <FactRow icon={Info} text={translate('selfCheck.introduction.noScore')} />
        <FactRow icon={Lock} text={translate('selfCheck.introduction.privacy')} />
      </View>
    </Card>
  );
}
