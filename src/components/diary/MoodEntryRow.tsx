import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getScaleLabel } from '../../i18n/formatScale';
import { useAppearance } from '../../hooks/useAppearance';
import { formatLongDate, formatTime } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { MoodEntry } from '../../schemas/moodEntry';
import { EnergyBattery } from '../checkIn/EnergyBattery';
import { MoodFace } from '../checkIn/MoodFace';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { joinLabels } from '../ui/joinLabels';
import { TextLink } from '../ui/TextLink';

interface MoodEntryRowProps {
  entry: MoodEntry;
  onRemove(): void;
}

export function MoodEntryRow({ entry, onRemove }: MoodEntryRowProps): ReactElement {
  const { isLargeText } = useAppearance();
  const time = formatTime(entry.at);
  const moment = translate('diary.entryMoment', { date: formatLongDate(entry.date), time });
  const moodLabel = getScaleLabel('mood', entry.mood);
  const energyLabel = getScaleLabel('energy', entry.energy);
  return (
    <Card className={isLargeText ? 'flex-col' : 'flex-row items-center gap-2'}>
      <View
        accessible
        role="group"
        aria-label={joinLabels(moment, moodLabel, energyLabel)}
        className={`flex-row items-center gap-3 ${isLargeText ? 'grow-0' : 'flex-1'}`}
      >
        {!isLargeText && (
          <View className="items-center gap-1.5">
            <MoodFace value={entry.mood} size={34} />
            <EnergyBattery value={entry.energy} size={32} />
          </View>
        )}
        <View className="flex-1">
          <AppText variant="strong">{time}</AppText>
          <AppText variant="caption">{moodLabel}</AppText>
          <AppText variant="caption">{energyLabel}</AppText>
        </View>
      </View>
      <View>
        <TextLink
          icon={Trash}
          label={translate('diary.remove')}
          accessibleName={translate('diary.removeLabel', { moment })}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}
