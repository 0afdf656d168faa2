import type { ReactElement } from 'react';

import { useMoodEntryStore } from '../../../hooks/useStores';
import { getScaleLabel } from '../../../i18n/formatScale';
import { translate } from '../../../i18n/translate';
import { SCALE_NAMES } from '../../../schemas/moodEntry';
import { SegmentedControl } from '../../ui/SegmentedControl';

/** Selects the scale that the month and year views display. */
export function ScaleSwitch(): ReactElement {
  const { scale, setScale } = useMoodEntryStore((state) => state);
  return (
    <SegmentedControl
      label={translate('diary.calendar.scale')}
      choices={SCALE_NAMES.map((value) => ({ value, label: getScaleLabel(value) }))}
      value={scale}
      onChange={setScale}
    />
  );
}
