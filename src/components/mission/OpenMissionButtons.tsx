import Shuffle from 'lucide-react-native/icons/shuffle';
import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** Below this window height three stacked buttons would cover the mission's text. */
const STACKED_MIN_WINDOW_HEIGHT = 820;

interface OpenMissionButtonsProps {
  onComplete(): void;
  onSwap(): void;
  onOpenCustom(): void;
}

export function OpenMissionButtons({
  onComplete,
  onSwap,
  onOpenCustom,
}: OpenMissionButtonsProps): ReactElement {
  const isStacked = useWindowDimensions().height >= STACKED_MIN_WINDOW_HEIGHT;
  const Group = isStacked ? Fragment : ButtonRow;
  return (
    <>
      <Group>
        <Button label={translate('mission.complete')} onPress={onComplete} />
        <Button
          variant="secondary"
          icon={Shuffle}
          label={translate('mission.swap')}
          onPress={onSwap}
        />
      </Group>
      <Button variant="plain" label={translate('mission.custom.open')} onPress={onOpenCustom} />
    </>
  );
}
