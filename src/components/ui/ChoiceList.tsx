import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { joinLabels } from './joinLabels';
import { RadioTile } from './RadioTile';

interface Choice<Value> {
  value: Value;
  label: string;
  /** A second line in a `ChoiceList`. */
  description?: string;
}

export interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface ChoiceListProps<Value> extends ChoiceGroupProps<Value> {
  /** Reduces the row height, so that all the choices fit in a footer. */
  isCompact?: boolean;
}

/** A radio group with one row for each choice. */
export function ChoiceList<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  isCompact = false,
}: ChoiceListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={isCompact ? 'gap-1.5 pb-1' : 'gap-2.5'}>
      {choices.map((choice) => {
        const isChecked = choice.value === value;
        return (
          <RadioTile
            key={choice.value}
            label={joinLabels(choice.label, choice.description)}
            variant="row"
            isChecked={isChecked}
            onPress={() => onChange(choice.value)}
            className={`flex-row items-center gap-3 ${isCompact ? 'min-h-12' : 'min-h-14'}`}
          >
            <View className="flex-1">
              <AppText variant={choice.description ? 'emphasis' : 'body'}>{choice.label}</AppText>
              {!!choice.description && <AppText variant="caption">{choice.description}</AppText>}
            </View>
            <View
              className={`h-6 w-6 items-center justify-center rounded-full border-2 ${choice.description ? 'self-start' : 'self-center'} ${isChecked ? 'border-primary' : 'border-outline'}`}
            >
              {isChecked && <View className="h-3 w-3 rounded-full bg-primary" />}
            </View>
          </RadioTile>
        );
      })}
    </View>
  );
}
