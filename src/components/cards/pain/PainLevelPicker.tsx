import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PAIN_LEVELS, type PainLevel } from '../../../domain/cards/pain';
import { useAppearance } from '../../../hooks/useAppearance';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { RadioTile } from '../../ui/RadioTile';
import { SectionHeading } from '../../ui/SectionHeading';

interface PainLevelPickerProps {
  level: PainLevel | null;
  onChange(level: PainLevel): void;
}

/** Its heading appears only with large text, where it follows a similar group of region chips. */
export function PainLevelPicker({ level, onChange }: PainLevelPickerProps): ReactElement {
  const { isLargeText } = useAppearance();
  const groupLabel = translate('cards.pain.levelLabel');
  return (
    <>
      {isLargeText && <SectionHeading title={groupLabel} />}
      <View role="radiogroup" aria-label={groupLabel} className="flex-row flex-wrap gap-1.5">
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
    </>
  );
}
