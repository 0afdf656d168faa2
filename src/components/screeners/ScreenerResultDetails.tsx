import type { PropsWithChildren, ReactElement } from 'react';

import { findFlagReason } from '../../domain/screeners/screeners';
import { useScreenerStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { getScreenerCredit } from '../../content/screenerContent';
import type { Screener } from '../../schemas/screener';
import { LockOffer } from '../lock/LockOffer';
import { RemoveControl } from '../storage/RemoveControl';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CrisisLineNotice } from './CrisisLineNotice';
import { ScoreCard } from './ScoreCard';

interface ScreenerResultDetailsProps extends PropsWithChildren {
  screener: Screener;
  onRemoved(): void;
}

/** The content of a result, new or past. `children` follow the crisis banner. */
export function ScreenerResultDetails({
  screener,
  onRemoved,
  children,
}: ScreenerResultDetailsProps): ReactElement {
  const removeScreener = useScreenerStore((state) => state.removeScreener);
  const flagReason = findFlagReason(screener);
  return (
    <>
      {flagReason && (
        <CrisisLineNotice message={translate(`screeners.result.banner.${flagReason}`)} />
      )}
      {children}
      <ScoreCard screener={screener} />
      {!flagReason && <LockOffer />}
      <Card className="gap-1.5">
        <AppText role="heading" variant="heading">
          {translate('screeners.result.nextStepHeading')}
        </AppText>
        <AppText>
          {translate(`screeners.result.nextStep.${flagReason ? 'flagged' : screener.band}`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {translate('screeners.result.services')}
        </AppText>
      </Card>
      <RemoveControl
        label={translate('screeners.result.remove')}
        question={translate('screeners.result.removeQuestion')}
        confirmLabel={translate('screeners.result.removeConfirm')}
        failureMessage={translate('screeners.result.removeFailed')}
        onRemove={() => removeScreener(screener).then(onRemoved)}
      />
      <AppText variant="caption" color="textMuted" className="px-1">
        {getScreenerCredit()}
      </AppText>
    </>
  );
}
