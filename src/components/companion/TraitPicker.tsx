import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { ACCESSORY_IDS, FUR_IDS, type CompanionAppearance } from '../../schemas/companion';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { RadioTile } from '../ui/RadioTile';
import { CompanionPortrait } from './artwork/CompanionPortrait';
import { getFurPalette } from './artwork/furPalettes';

export type VisualTrait = 'fur' | 'accessory';

/** The width that the longest word of a label needs at text scale 1, with its padding. */
const OPTION_MIN_WIDTH = 80;

interface TraitPickerProps {
  trait: VisualTrait;
  appearance: CompanionAppearance;
  onChange(index: number): void;
}

function listOptionLabels(trait: VisualTrait): string[] {
  return trait === 'fur'
    ? FUR_IDS.map((id) => translate(`companionEditor.fur.${id}`))
    : ACCESSORY_IDS.map((id) => translate(`companionEditor.accessory.${id}`));
}

function FurSwatch({ index }: { index: number }): ReactElement {
  const { base, outline } = getFurPalette(index);
  return (
    <View
      className="h-9 w-9 rounded-full border"
      style={{ backgroundColor: base, borderColor: outline }}
    />
  );
}

export function TraitPicker({ trait, appearance, onChange }: TraitPickerProps): ReactElement {
  const { textScale } = useAppearance();
  return (
    <View
      role="radiogroup"
      aria-label={translate(`companionEditor.parts.${trait}`)}
      className="flex-row flex-wrap gap-2.5"
    >
      {listOptionLabels(trait).map((label, index) => {
        const isChecked = index === appearance[trait];
        return (
          <RadioTile
            key={label}
            label={label}
            isChecked={isChecked}
            onPress={() => onChange(index)}
            className="grow basis-[30%] items-center gap-1"
            style={{ minWidth: OPTION_MIN_WIDTH * textScale }}
          >
            {trait === 'fur' ? (
              <FurSwatch index={index} />
            ) : (
              <CompanionPortrait appearance={{ ...appearance, accessory: index }} size={72} />
            )}
            <View className="grow justify-center">
              <AppText variant="small" className="text-center">
                {label}
              </AppText>
            </View>
            {isChecked && <CheckMark />}
          </RadioTile>
        );
      })}
    </View>
  );
}
