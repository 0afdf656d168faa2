import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useDiarySelection } from '../../components/diary/calendar/useDiarySelection';
import { CheckInFields } from '../../components/diary/checkIn/CheckInFields';
import { useCheckIn } from '../../components/diary/checkIn/useCheckIn';
import { GuidedNoteLink } from '../../components/diary/entry/GuidedNoteLink';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { findStoredEntry, isForYesterday } from '../../domain/diary/checkIn';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useToday } from '../../hooks/useToday';
import { formatDayHeading } from '../../i18n/formatDayHeading';
import { translate } from '../../i18n/translate';
import type { LocalDate } from '../../schemas/datedRecord';
import { addDays } from '../../domain/common/dates';

function getQuestion(date: LocalDate, today: LocalDate): string {
  if (date === today) return translate('diary.checkIn.question');
  if (date === addDays(today, -1)) return translate('diary.checkIn.yesterdayQuestion');
  return translate('diary.checkIn.pastQuestion', { date: formatDayHeading(date, today).title });
}

/** The two-tap check-in for today, yesterday or `pastDate`. */
export function CheckInScreen({
  route,
}: StaticScreenProps<{ pastDate?: LocalDate }>): ReactElement {
  const { pastDate } = route.params;
  const today = useToday();
  const { closeScreen, replaceScreen } = useRouteActions();
  const checkIn = useCheckIn(pastDate);
  const entry = findStoredEntry(checkIn.state);
  const date = pastDate ?? addDays(today, isForYesterday(checkIn.state, today) ? -1 : 0);

  // Selects the date of the saved entry, so that Diário opens on it.
  const showInDiary = useEffectEvent(useDiarySelection().selectDate);
  useEffect(() => {
    if (entry) showInDiary(entry.date);
  }, [entry]);

  return (
    <Screen
      footer={
        entry && (
          <>
            <Button
              variant="secondary"
              label={translate('diary.checkIn.addDetails')}
              onPress={() => replaceScreen('MoodEntry', { entry })}
            />
            <Button label={translate('diary.finish')} onPress={closeScreen} />
          </>
        )
      }
    >
      <Card className="gap-3">
        <AppText role="heading" variant="heading">
          {getQuestion(date, today)}
        </AppText>
        <CheckInFields checkIn={checkIn} hasDayChoice={!pastDate} />
      </Card>
      {!entry && (
        <AppText variant="caption" color="textMuted" className="px-4">
          {translate('diary.checkIn.hint')}
        </AppText>
      )}
      {!pastDate && <GuidedNoteLink />}
    </Screen>
  );
}
