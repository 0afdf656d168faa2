import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { findMissionText } from '../../domain/mission/mission';
import { translate } from '../../i18n/translate';
import { getMissions } from '../../content/bundledContent';
import { HeroCard } from '../ui/HeroCard';
import { Skeleton } from '../ui/Skeleton';
import { useDailyMission } from './useDailyMission';
import { getListableText } from '../../i18n/formatListedText';

export function MissionCard(): ReactElement {
  const navigation = useNavigation();
  const { record, loadStatus } = useDailyMission();

  if (loadStatus === 'loading') return <Skeleton rowCount={1} />;

  const isEmpty = loadStatus === 'ready' && !record;
  const isDone = record?.status === 'done';
  const missionText = record?.customText
    ? getListableText(record.customText)
    : record && findMissionText(getMissions(), record);
  return (
    <HeroCard
      eyebrow={translate(isDone ? 'mission.done' : 'mission.title')}
      title={missionText ?? translate(isEmpty ? 'mission.prompt' : 'mission.open')}
      icon={isDone ? Check : ArrowRight}
      onPress={() => navigation.navigate('Mission')}
    />
  );
}
