import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/** Shows a link to Crisis for text with a crisis signal. It neither scrolls nor is announced. */
export function CrisisOffer({ onOpenCrisis }: { onOpenCrisis(): void }): ReactElement {
  return (
    <Notice
      isStatic
      tone="primary"
      icon={LifeBuoy}
      message={translate('forms.crisis.offer')}
      action={{ label: translate('forms.crisis.open'), onPress: onOpenCrisis }}
    />
  );
}
