import type { ReactElement } from 'react';

import { getVisibleAnswers, isChoiceOpen, isForYesterday } from '../../../domain/diary/checkIn';
import { useToday } from '../../../hooks/useToday';
import { translate } from '../../../i18n/translate';
import { hasScaleAnswer, type MoodEntry, SCALE_NAMES } from '../../../schemas/moodEntry';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { ScalePicker } from '../scale/ScalePicker';
import { CheckInChoice } from './CheckInChoice';
import { CheckInStatus } from './CheckInStatus';
import { SupportOffer } from './SupportOffer';
import type { CheckIn } from './useCheckIn';

interface CheckInFieldsProps {
  checkIn: CheckIn;
  /** Offers "Hoje" and "Ontem". */
  hasDayChoice: boolean;
  /** Adds a link to the details beside the confirmation. */
  onOpenDetails?(entry: MoodEntry): void;
}

/** Renders the mood and energy pickers. Selecting both, in either order, saves an entry. */
export function CheckInFields({
  checkIn,
  hasDayChoice,
  onOpenDetails,
}: CheckInFieldsProps): ReactElement {
  const { state, dispatchAction, createCurrentRecord } = checkIn;
  const today = useToday();
  const answers = getVisibleAnswers(state);
  const hasFeedback = hasScaleAnswer(answers) || state.write !== null;
  return (
    <>
      {SCALE_NAMES.map((scale) => (
        <ScalePicker
          key={scale}
          scale={scale}
          answer={answers[scale]}
          onChange={(answer) =>
            dispatchAction({ type: 'select', scale, answer, now: createCurrentRecord() })
          }
        />
      ))}
      {hasDayChoice && !isChoiceOpen(state) && (
        <ChipGroup role="radiogroup" label={translate('diary.checkIn.day')}>
          {[false, true].map((isYesterday) => (
            <Chip
              key={String(isYesterday)}
              selectionRole="radio"
              label={translate(isYesterday ? 'diary.yesterday' : 'diary.today')}
              isSelected={isYesterday === isForYesterday(state, today)}
              onPress={() =>
                dispatchAction({ type: 'selectDay', isYesterday, now: createCurrentRecord() })
              }
            />
          ))}
        </ChipGroup>
      )}
      {hasFeedback && (
        <ScrollTarget revealKey={state.changedAtMs ?? undefined} className="gap-1.5">
          {isChoiceOpen(state) ? (
            <CheckInChoice checkIn={checkIn} />
          ) : (
            <CheckInStatus checkIn={checkIn} onOpenDetails={onOpenDetails} />
          )}
          {answers.mood === 1 && <SupportOffer />}
        </ScrollTarget>
      )}
    </>
  );
}
