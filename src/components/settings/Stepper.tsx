import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StepDirection } from '../../domain/settings/settingSteps';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface StepperProps {
  valueText: string;
  decreaseLabel: string;
  increaseLabel: string;
  /** Returns whether a step in `direction` is possible. The default is always. */
  canStep?(direction: StepDirection): boolean;
  onStep(direction: StepDirection): void;
}

/** Renders `valueText` between a minus and a plus button. The caller announces the new value. */
export function Stepper({
  valueText,
  decreaseLabel,
  increaseLabel,
  canStep = () => true,
  onStep,
}: StepperProps): ReactElement {
  function renderButton(direction: StepDirection, label: string): ReactElement {
    const isEnabled = canStep(direction);
    return (
      <Touchable
        isRepeatable
        label={label}
        disabled={!isEnabled}
        onPress={() => onStep(direction)}
        className={`h-14 w-14 items-center justify-center rounded-button ${isEnabled ? 'bg-primaryTint' : 'bg-input'}`}
      >
        <Icon icon={direction > 0 ? Plus : Minus} color={isEnabled ? 'primary' : 'outline'} />
      </Touchable>
    );
  }

  return (
    <View className="grow flex-row items-center">
      {renderButton(-1, decreaseLabel)}
      <AppText variant="title" className="grow text-center">
        {valueText}
      </AppText>
      {renderButton(1, increaseLabel)}
    </View>
  );
}
