import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type CheckInWrite, findStoredEntry } from '../../../domain/diary/checkIn';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useToday } from '../../../hooks/useToday';
import { formatAtTime, formatRecordTime, formatTickDate } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import type { LocalDate } from '../../../schemas/datedRecord';
import { hasScaleAnswer, type MoodEntry } from '../../../schemas/moodEntry';
import { SaveErrorNotice } from '../../storage/SaveErrorNotice';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { StatusLine } from '../../ui/StatusLine';
import { TextLink } from '../../ui/TextLink';
import type { CheckIn } from './useCheckIn';

interface CheckInStatusProps {
  checkIn: CheckIn;
  onOpenDetails?(entry: MoodEntry): void;
}

function describeWrite({ kind, entry }: CheckInWrite, today: LocalDate): string {
  if (entry.date !== today && (kind === 'saved' || kind === 'corrected')) {
    return translate('diary.checkIn.savedOnDate', { date: formatTickDate(entry.date, 'day') });
  }
  return translate(`diary.checkIn.${kind}`, {
    atTime: formatAtTime(formatRecordTime(entry) ?? ''),
  });
}

/** Shows the unanswered scale or the result of the write, at a constant minimum height. */
export function CheckInStatus({ checkIn, onOpenDetails }: CheckInStatusProps): ReactElement {
  const { state, dispatchAction } = checkIn;
  const { answers, write, writeResult } = state;
  const today = useToday();
  const storedEntry = findStoredEntry(state);
  const missingScale = answers.mood === undefined ? 'mood' : 'energy';
  const hint = hasScaleAnswer(answers) ? translate(`diary.${missingScale}.missing`) : null;
  useAnnouncement(hint);

  if (writeResult?.error) {
    return (
      <View className="mt-1">
        {write?.kind === 'removed' ? (
          <Notice tone="crisis" message={translate('diary.entry.removalFailed')} />
        ) : (
          <SaveErrorNotice error={writeResult.error} />
        )}
        <TextLink
          label={translate('common.retry')}
          onPress={() => dispatchAction({ type: 'retry' })}
        />
      </View>
    );
  }
  return (
    <View className="-my-1.5 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      {write && writeResult ? (
        <StatusLine message={describeWrite(write, today)} />
      ) : (
        <AppText variant="caption" color="textMuted" className="shrink py-2">
          {hint ?? translate('diary.checkIn.saving')}
        </AppText>
      )}
      {storedEntry && (
        <View className="shrink flex-row flex-wrap gap-x-3">
          {onOpenDetails && (
            <TextLink
              label={translate('diary.checkIn.details')}
              onPress={() => onOpenDetails(storedEntry)}
            />
          )}
          <TextLink
            label={translate('common.undo')}
            onPress={() => dispatchAction({ type: 'undo' })}
          />
        </View>
      )}
    </View>
  );
}
