import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getValueLabel } from '../../../i18n/formatScale';
import { translate } from '../../../i18n/translate';
import { SCALE_VALUES, type ScaleName } from '../../../schemas/moodEntry';
import { AppText } from '../../ui/AppText';
import { DAY_DOT_COLORS } from './dayDotPalette';

export function YearLegend({ scale }: { scale: ScaleName }): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {[...SCALE_VALUES, null].map((value) => (
        <View key={value} className="flex-row items-center gap-1.5">
          <View
            className={`h-3 w-3 rounded-full border-outline ${value ? 'border-0' : 'border'}`}
            style={value ? { backgroundColor: DAY_DOT_COLORS[scale][value] } : undefined}
          />
          <AppText variant="small" color="textMuted">
            {value ? getValueLabel(scale, value) : translate('diary.year.noValue')}
          </AppText>
        </View>
      ))}
    </View>
  );
}
