import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../ui/IconButton';

interface Step {
  label: string;
  /** The month or year that the step opens. Without it, the button is disabled. */
  target: string | undefined;
}

interface PeriodHeaderProps extends PropsWithChildren {
  previous: Step;
  next: Step;
  onChange(target: string): void;
}

export function PeriodHeader({
  previous,
  next,
  onChange,
  children,
}: PeriodHeaderProps): ReactElement {
  function renderStep({ label, target }: Step, icon: typeof ChevronLeft): ReactElement {
    return (
      <IconButton
        isRepeatable
        icon={icon}
        label={label}
        isDisabled={target === undefined}
        onPress={() => target && onChange(target)}
      />
    );
  }

  return (
    <View className="flex-row items-center">
      {renderStep(previous, ChevronLeft)}
      <View className="flex-1 items-center">{children}</View>
      {renderStep(next, ChevronRight)}
    </View>
  );
}
