import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatTime } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';
import { TextLink } from '../ui/TextLink';
import type { CheckIn } from './useCheckIn';

/** Says which tap is missing, or what was written. It keeps one height from tap to tap. */
export function CheckInStatus({ checkIn }: { checkIn: CheckIn }): ReactElement | null {
  const { draft, outcome, saveError, hasUndoFailed, retrySave, undoCheckIn } = checkIn;
  const hasSelection = Boolean(draft.mood ?? draft.energy);
  const hint =
    hasSelection && !draft.record
      ? translate(draft.mood ? 'checkIn.energy.missing' : 'checkIn.mood.missing')
      : null;
  useAnnouncement(hint);

  if (!hasSelection && !outcome) return null;
  if (saveError) {
    return (
      <View className="-mb-2 mt-1">
        <SaveErrorNotice error={saveError} />
        <TextLink label={translate('common.retry')} onPress={retrySave} />
      </View>
    );
  }
  return (
    <>
      {hasUndoFailed && <Notice tone="crisis" message={translate('checkIn.removalFailed')} />}
      <View className="-mb-2 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        {hint && (
          <AppText variant="caption" color="textMuted" className="shrink">
            {hint}
          </AppText>
        )}
        {outcome && (
          <StatusLine
            message={translate(`checkIn.${outcome.kind}`, { time: formatTime(outcome.entry.at) })}
          />
        )}
        {outcome && outcome.kind !== 'undone' && (
          <TextLink label={translate('common.undo')} onPress={() => undoCheckIn(outcome.entry)} />
        )}
      </View>
    </>
  );
}
