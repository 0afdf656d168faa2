import type { ReactElement } from 'react';

import { SCALE_NAMES } from '../../domain/diary/checkIn';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CheckInStatus } from './CheckInStatus';
import { ScalePicker } from './ScalePicker';
import { SupportOffer } from './SupportOffer';
import { useCheckIn } from './useCheckIn';

/** Logs mood and energy in two taps, in either order. */
export function CheckInCard(): ReactElement {
  const checkIn = useCheckIn();
  return (
    <Card className="gap-2">
      <AppText role="heading" variant="heading">
        {translate('checkIn.title')}
      </AppText>
      {SCALE_NAMES.map((scale) => (
        <ScalePicker
          key={scale}
          scale={scale}
          value={checkIn.draft[scale]}
          onChange={(value) => checkIn.selectValue(scale, value)}
        />
      ))}
      <CheckInStatus checkIn={checkIn} />
      {checkIn.draft.mood === 1 && <SupportOffer />}
    </Card>
  );
}
