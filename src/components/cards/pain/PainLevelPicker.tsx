import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PAIN_LEVELS, type PainLevel } from '../../../domain/cards/pain';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { RadioTile } from '../../ui/RadioTile';

interface PainLevelPickerProps {
  level: PainLevel | null;
  onChange(level: PainLevel): void;
}

export function PainLevelPicker({ level, onChange }: PainLevelPickerProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={translate('cards.pain.levelLabel')}
      className="flex-row flex-wrap gap-1.5"
    >
      {PAIN_LEVELS.map((option) => {
        const label = translate(`cards.pain.levels.${option}`);
        return (
          <RadioTile
            key={option}
            label={label}
            isChecked={option === level}
            onPress={() => onChange(option)}
            className="grow items-center justify-center"
          >
            <AppText variant="label" color={option === level ? 'primary' : 'text'}>
              {label}
            </AppText>
          </RadioTile>
        );
      })}
    </View>
  );
}
