import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import type { Tone } from '../ui/tones';

interface HomeTileProps {
  icon: LucideIcon;
  tone: Tone;
  tab: 'Practice' | 'Friends';
}

export function HomeTile({ icon, tone, tab }: HomeTileProps): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const title = translate(`common.tabs.${tab}`);
  return (
    <TouchableCard
      label={title}
      onPress={() => navigation.navigate('Tabs', { screen: tab })}
      className={`flex-row items-center gap-2.5 px-3 py-2 ${isLargeText ? 'grow-0' : 'flex-1'}`}
    >
      <IconTile icon={icon} tone={tone} />
      <AppText variant="strong" className="shrink">
        {title}
      </AppText>
    </TouchableCard>
  );
}
