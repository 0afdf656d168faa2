import Maximize from 'lucide-react-native/icons/maximize';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type Pain, toggleRegion } from '../../../domain/cards/pain';
import { describePain } from '../../../i18n/describePain';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { TextLink } from '../../ui/TextLink';
import { CardDisplay } from '../display/CardDisplay';
import { BodyMap } from './BodyMap';
import { PainLevelPicker } from './PainLevelPicker';

/**
 * Shows the selected regions and pain level on a body outline or as a sentence. It stores nothing.
 */
export function PainCard(): ReactElement {
  const [pain, setPain] = useState<Pain>({ regions: [], level: null });
  const [isEnlarged, setIsEnlarged] = useState(false);

  const painPicker = (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" variant="title" color="accent" className="shrink">
          {translate('cards.builtIn.pain.text')}
        </AppText>
        <TextLink
          icon={Maximize}
          label={translate('cards.pain.enlarge')}
          onPress={() => setIsEnlarged(true)}
        />
      </View>
      <BodyMap
        regions={pain.regions}
        onToggle={(region) => setPain({ ...pain, regions: toggleRegion(pain.regions, region) })}
      />
      <PainLevelPicker level={pain.level} onChange={(level) => setPain({ ...pain, level })} />
    </View>
  );
  const editLink = (
    <TextLink
      icon={Pencil}
      label={translate('cards.pain.edit')}
      onPress={() => setIsEnlarged(false)}
    />
  );

  return (
    <CardDisplay
      draftId="pain"
      text={describePain(pain)}
      content={isEnlarged ? undefined : painPicker}
      links={isEnlarged ? editLink : undefined}
      onBack={isEnlarged ? () => setIsEnlarged(false) : undefined}
    />
  );
}
