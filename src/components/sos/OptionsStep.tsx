import { useNavigation } from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SOS_TILE_IMAGES } from '../../constants/illustrations';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { useFavoritePersonTile } from '../favoritePerson/useFavoritePersonTile';
import { Screen } from '../layout/Screen';
import { SosPlanRow } from '../safetyPlan/SosPlanRow';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { Button } from '../ui/Button';
import { CardsRow } from './CardsRow';
import { OptionTile } from './OptionTile';

export function OptionsStep({ onBreathe }: { onBreathe(): void }): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const isSoundEnabled = useSettingsStore(({ settings }) => settings.isSoundEnabled);
  const favoritePersonTile = useFavoritePersonTile();
  const instruction = translate('sos.options.instruction');
  const rowClass = isLargeText ? 'flex-col gap-3' : 'flex-row gap-3';
  useAnnouncement(instruction);

  return (
    <Screen>
      <AppText color="textMuted">{instruction}</AppText>
      <CardsRow />
      <View className="grow gap-3">
        <View className={rowClass}>
          <OptionTile {...favoritePersonTile} />
          <OptionTile
            title={translate('sos.farm.title')}
            subtitle={translate(isSoundEnabled ? 'sos.options.hasSound' : 'sos.options.soundOff')}
            picture={<Artwork source={SOS_TILE_IMAGES.farm} />}
            onPress={() => navigation.navigate('Farm')}
          />
        </View>
        <View className={rowClass}>
          <OptionTile
            title={translate('sos.ball.title')}
            subtitle={translate('sos.ball.subtitle')}
            picture={<Artwork source={SOS_TILE_IMAGES.ball} />}
            onPress={() => navigation.navigate('Ball')}
          />
          <OptionTile
            title={translate('sos.gallery.title')}
            subtitle={translate('sos.options.noSound')}
            picture={<Artwork source={SOS_TILE_IMAGES.animals} />}
            onPress={() => navigation.navigate('CuteAnimals')}
          />
        </View>
      </View>
      <SosPlanRow />
      <Button
        variant="secondary"
        icon={Wind}
        label={translate('sos.options.breatheAgain')}
        onPress={onBreathe}
      />
    </Screen>
  );
}
