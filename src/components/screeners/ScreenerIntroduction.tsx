import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { getScreenerCredit } from '../../content/screenerContent';
import { SCREENER_ITEM_COUNTS, type ScreenerType } from '../../schemas/screener';
import { Screen } from '../layout/Screen';
import { UnfinishedAnswersNotice } from '../storage/UnfinishedAnswersNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';

interface ScreenerIntroductionProps {
  type: ScreenerType;
  answerCount: number;
  hasResult: boolean;
  onStart(): void;
  onReset(): void;
}

export function ScreenerIntroduction({
  type,
  answerCount,
  hasResult,
  onStart,
  onReset,
}: ScreenerIntroductionProps): ReactElement {
  const itemCount = SCREENER_ITEM_COUNTS[type];
  const startLabel = translate(
    answerCount > 0 ? 'common.continue' : 'screeners.introduction.start',
  );
  return (
    <Screen footer={<Button label={startLabel} onPress={onStart} />}>
      <AppText role="heading" variant="title">
        {translate(`screeners.subject.${type}`)}
      </AppText>
      <AppText color="textMuted">{translate('screeners.introduction.lead')}</AppText>
      {answerCount > 0 && !hasResult && (
        <UnfinishedAnswersNotice
          message={translate('screeners.introduction.unfinished', { answerCount, itemCount })}
          onDiscard={onReset}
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
