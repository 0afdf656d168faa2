import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDefaultCompanion } from '../../domain/companion/companion';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { SPECIES, type Species } from '../../schemas/companion';
import { AppText } from '../ui/AppText';
import { RadioTile } from '../ui/RadioTile';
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

        return (
          <RadioTile
            key={species}
            label={label}
            isChecked={species === value}
            onPress={() => onChange(species)}
            className={`items-center ${isLargeText ? 'flex-row gap-3' : 'grow basis-0 gap-1'}`}
          >
            <CompanionFigure appearance={getDefaultCompanion(species)} height={68} />
            <AppText variant="label">{label}</AppText>
          </RadioTile>
        );
      })}
    </View>
  );
}
