import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { useScreenerStore } from '../../hooks/useStores';
import { formatLongDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { getScreenerCredit } from '../../content/screenerContent';
import type { LocalDate } from '../../schemas/datedRecord';
import { SCREENER_ITEM_COUNTS, type ScreenerType } from '../../schemas/screener';
import { hasPendingCorrection } from '../../stores/screenerStore';
import { DraftNotice } from '../forms/DraftNotice';
import { Screen } from '../layout/Screen';
import { UnfinishedAnswersNotice } from '../storage/UnfinishedAnswersNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';
import { Notice } from '../ui/Notice';

interface ScreenerIntroductionProps {
  type: ScreenerType;
  /** The date of the unfinished answers, when they are too old to resume without asking. */
  staleDate: LocalDate | null;
  /** Opens the item at index `answerCount`. */
  onStart(answerCount: number): void;
}

export function ScreenerIntroduction({
  type,
  staleDate,
  onStart,
}: ScreenerIntroductionProps): ReactElement {
  const { attempts, resetAttempt, renewAttempt, discardCorrection } = useScreenerStore(
    (state) => state,
  );
  const attempt = attempts[type];
  const answerCount = attempt.answers.length;
  const itemCount = SCREENER_ITEM_COUNTS[type];
  const isCorrecting = hasPendingCorrection(attempt);

  function restartAttempt(): void {
    resetAttempt(type);
    onStart(0);
  }

  function resumeStaleAttempt(): void {
    renewAttempt(type);
    onStart(answerCount);
  }

  const footer = staleDate ? (
    <>
      <Button
        variant="secondary"
        label={translate('screeners.introduction.resumeStale')}
        onPress={resumeStaleAttempt}
      />
      <Button label={translate('screeners.introduction.restart')} onPress={restartAttempt} />
    </>
  ) : (
    <Button
      label={translate(answerCount > 0 ? 'common.continue' : 'screeners.introduction.start')}
      onPress={() => onStart(answerCount)}
    />
  );

  return (
    <Screen footer={footer}>
      <AppText role="heading" variant="title">
        {translate(`screeners.subject.${type}`)}
      </AppText>
      <AppText color="textMuted">{translate('screeners.introduction.lead')}</AppText>
      <DraftNotice
        draft={{ isRestored: isCorrecting, discardDraft: () => discardCorrection(type) }}
      />
      {staleDate && (
        <Notice
          message={translate('screeners.introduction.stale', {
            answerCount,
            itemCount,
            date: formatLongDate(staleDate),
          })}
        />
      )}
      {answerCount > 0 && !attempt.result && !staleDate && (
        <UnfinishedAnswersNotice
          message={translate('screeners.introduction.unfinished', { answerCount, itemCount })}
          onDiscard={() => resetAttempt(type)}
        />
      )}
      <FactCard>
        <FactRow icon={List} text={translate('screeners.introduction.length', { itemCount })} />
        <FactRow icon={Stethoscope} text={translate('screeners.introduction.screening')} />
        <FactRow icon={Lock} text={translate('screeners.introduction.privacy')} />
        <FactRow
          icon={LifeBuoy}
          tone="crisis"
          text={translate(`screeners.introduction.crisis.${type}`)}
        />
      </FactCard>
      <AppText variant="caption" color="textMuted" className="px-1">
        {getScreenerCredit()}
      </AppText>
    </Screen>
  );
}
