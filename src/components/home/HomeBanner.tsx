import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { useCompanionStore, useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { InteractiveCompanion } from '../companion/InteractiveCompanion';
import { ScenicBanner } from '../scenery/ScenicBanner';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const NARROW_WINDOW_WIDTH = 360;
/** A longer nickname would not fit on one line of the title style beside the companion. */
const TITLE_NICKNAME_MAX_LENGTH = 8;

export function HomeBanner(): ReactElement {
  const navigation = useNavigation();
  const nickname = useSettingsStore(({ settings }) => settings.nickname);
  const name = useCompanionStore(({ companion }) => companion.name);
  const { isLargeText } = useAppearance();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

  return (
    <ScenicBanner hasTrees={false}>
      <View className={`w-full ${isLargeText ? 'flex-col' : 'flex-row'}`}>
        <View className={`items-start gap-1 pt-2 ${isLargeText ? 'grow-0' : 'flex-1'}`}>
          <AppText
            role="heading"
            variant={nickname.length > TITLE_NICKNAME_MAX_LENGTH ? 'heading' : 'title'}
          >
            {translate(nickname ? 'home.greetingWithNickname' : 'home.greeting', { nickname })}
          </AppText>
          <AppText className="pb-1">{translate('home.companionLine', { name })}</AppText>
          <Touchable
            label={translate('home.cards')}
            onPress={() => navigation.navigate('Cards')}
            className="-mr-3 mt-auto flex-row items-center gap-1.5 rounded-card bg-surface px-3 py-2"
          >
            {!isLargeText && <Icon icon={IdCard} color="primary" size={16} />}
            <AppText variant="label" className="shrink">
              {translate('home.cards')}
            </AppText>
          </Touchable>
        </View>
        <View className="self-end">
          <InteractiveCompanion height={isNarrow || isLargeText ? 140 : 164} />
          <Touchable
            label={translate('home.editCompanion', { name })}
            onPress={() => navigation.navigate('CompanionEditor')}
            className="absolute -right-5 -top-1 items-center justify-center"
          >
            <View className="rounded-full bg-surface p-1.5">
              <Icon icon={Pencil} size={16} />
            </View>
          </Touchable>
        </View>
      </View>
    </ScenicBanner>
  );
}
