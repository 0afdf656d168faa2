import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatAtTime, formatRecordTime } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import type { CheckIn } from './useCheckIn';

const CHOICES = ['chooseNewEntry', 'chooseCorrection'] as const;

/** Asks whether taps made minutes after a save are a new entry or a correction. */
export function CheckInChoice({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { state, dispatchAction, createCurrentRecord } = checkIn;
  const entry = state.versions.at(-1);
  const message = translate('diary.checkIn.choice', {
    atTime: formatAtTime((entry && formatRecordTime(entry)) ?? ''),
  });
  useAnnouncement(message);
  return (
    <View className="gap-2 py-1">
      <AppText variant="caption">{message}</AppText>
      <ButtonRow>
        {CHOICES.map((type) => (
          <Button
            key={type}
            variant="secondary"
            label={translate(`diary.checkIn.${type}`)}
            onPress={() => dispatchAction({ type, now: createCurrentRecord() })}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
