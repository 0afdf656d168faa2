import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { CRISIS_LINE_NUMBER } from '../../constants/crisisLine';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/**
 * Precedes the results of a query that is a crisis `statement`. Its button stays above the
 * keyboard.
 */
export function SearchCrisisCard({ onOpenCrisis }: { onOpenCrisis(): void }): ReactElement {
  const title = translate('crisis.title');
  const crisisLine = translate('search.crisis.number', { number: CRISIS_LINE_NUMBER });
  useAnnouncement(`${title} ${crisisLine}`);
  return (
    <Card className="gap-3">
      <AppText role="heading" variant="scene">
        {title}
      </AppText>
      <AppText variant="strong" color="crisis">
        {crisisLine}
      </AppText>
      <Button icon={LifeBuoy} label={translate('search.crisis.open')} onPress={onOpenCrisis} />
      <AppText variant="caption" color="textMuted">
        {translate('search.crisis.privacy')}
      </AppText>
    </Card>
  );
}
