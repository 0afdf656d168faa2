import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDefaultCompanion } from '../../domain/companion';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { type Species, SPECIES } from '../../schemas/companion';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { CompanionFigure } from './artwork/CompanionFigure';

interface SpeciesPickerProps {
  value: Species;
  onChange(species: Species): void;
}

export function SpeciesPicker({ value, onChange }: SpeciesPickerProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <View
      role="radiogroup"
      aria-label={translate('companion.speciesLabel')}
      className={`gap-2.5 ${isLargeText ? 'flex-col' : 'flex-row'}`}
    >
      {SPECIES.map((species) => {
        const label = translate(`companion.species.${species}`);
        const isChecked = species === value;
        return (
          <Touchable
            key={species}
            role="radio"
            label={label}
            aria-checked={isChecked}
            onPress={() => onChange(species)}
            className={`items-center rounded-option ${isLargeText ? 'flex-row gap-3' : 'grow basis-0 gap-1'} ${isChecked ? 'border-2 border-primary bg-primaryTint p-[7px]' : 'border border-border bg-surface p-2'}`}
          >
            <CompanionFigure appearance={getDefaultCompanion(species)} height={68} />
            <AppText variant="label">{label}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
