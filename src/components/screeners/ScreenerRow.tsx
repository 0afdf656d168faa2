import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import type { Screener } from '../../schemas/screener';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { joinLabels } from '../ui/joinLabels';
import { describeScreener } from './describeScreener';
import { SCREENER_ICONS } from './screenerIcons';

export const ScreenerRow = memo(function ScreenerRow({
  screener,
}: {
  screener: Screener;
}): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const { caption, total, band, guidanceHint } = describeScreener(screener);
  return (
    <TouchableCard
      label={joinLabels(caption, total, band, guidanceHint)}
      onPress={() => navigation.navigate('ScreenerResult', { screener })}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      {!isLargeText && <IconTile icon={SCREENER_ICONS[screener.type]} />}
      <View className="flex-1">
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        <AppText variant="strong">{total}</AppText>
        <AppText variant="caption">{band}</AppText>
        {guidanceHint && (
          <AppText variant="label" color="primary" className="mt-1">
            {guidanceHint}
          </AppText>
        )}
      </View>
      {!isLargeText && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </TouchableCard>
  );
});
