import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { getTimestamp } from '../../../domain/common/localTime';
import { isLateNight } from '../../../domain/diary/entryTimestamp';
import { useIsActive } from '../../../hooks/useIsActive';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { TextLink } from '../../ui/TextLink';
import { CheckInFields } from './CheckInFields';
import { useCheckIn } from './useCheckIn';

/** Renders Home's check-in, which resets when the screen loses focus after a save. */
export function CheckInCard(): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const checkIn = useCheckIn();
  const { state, dispatchAction } = checkIn;
  const isActive = useIsActive();
  // The subscription causes a render at midnight, when `isLateNight` starts to offer "Ontem".
  useToday();

  useEffect(() => {
    dispatchAction(
      isActive ? { type: 'return', nowMs: clock.getNow().getTime() } : { type: 'leave' },
    );
  }, [clock, dispatchAction, isActive, state.writeResult]);

  return (
    <Card variant="flush" className="gap-1.5 px-4 pb-2.5">
      <View className="-mb-2.5 flex-row flex-wrap items-center justify-between">
        <AppText role="heading" variant="strong" className="shrink py-3 pr-1">
          {translate('diary.checkIn.question')}
        </AppText>
        <TextLink
          label={translate('diary.shortcuts.screeners')}
          onPress={() => navigation.navigate('Screeners')}
        />
      </View>
      <CheckInFields
        checkIn={checkIn}
        hasDayChoice={state.isYesterday || isLateNight(getTimestamp(clock.getNow()))}
        onOpenDetails={(entry) => navigation.navigate('MoodEntry', { entry })}
      />
    </Card>
  );
}
