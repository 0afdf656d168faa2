import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import type { ChoiceGroupProps } from './ChoiceList';
import { Touchable } from './Touchable';

/** A radio group of a few short choices in one bar. It stacks under large text. */
export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`rounded-button bg-input p-1 ${isLargeText ? 'flex-col' : 'flex-row'}`}
    >
      {choices.map((choice) => {
        const isChecked = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={isChecked}
            onPress={() => onChange(choice.value)}
            className={`items-center justify-center rounded-tile border-[1.5px] px-1 ${isLargeText ? 'grow-0' : 'flex-1'} ${isChecked ? 'border-primary bg-surface' : 'border-transparent bg-transparent'}`}
          >
            <AppText
              variant="label"
              color={isChecked ? 'primary' : 'textMuted'}
              className="text-center"
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
