import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ScaleName } from '../../domain/diary/checkIn';
import { getScaleLabel, getValueLabel } from '../../i18n/formatScale';
import { useAppearance } from '../../hooks/useAppearance';
import { SCALE_VALUES, type ScaleValue } from '../../schemas/moodEntry';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { EnergyBattery } from './EnergyBattery';
import { MoodFace } from './MoodFace';

interface ScalePickerProps {
  scale: ScaleName;
  value: ScaleValue | undefined;
  onChange(value: ScaleValue): void;
}

/** Five faces or batteries, with the selected value and the two ends in words. */
export function ScalePicker({ scale, value, onChange }: ScalePickerProps): ReactElement {
  // Large text would wrap above the row and move it under the finger, so the value goes below.
  const { isLargeText } = useAppearance();
  return (
    <View>
      <AppText variant="label">{getScaleLabel(scale, isLargeText ? undefined : value)}</AppText>
      <View
        role="radiogroup"
        aria-label={getScaleLabel(scale)}
        className="mt-0.5 flex-row justify-between"
      >
        {SCALE_VALUES.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={getScaleLabel(scale, option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={`max-w-16 flex-1 items-center justify-center rounded-button border-2 ${option === value ? 'border-primary bg-primaryTint' : 'border-transparent bg-transparent'}`}
          >
            {scale === 'mood' ? (
              <MoodFace value={option} size={36} />
            ) : (
              <EnergyBattery value={option} size={40} />
            )}
          </Touchable>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between gap-6">
        <AppText variant="small" color="textMuted" className="flex-1">
          {getValueLabel(scale, 1)}
        </AppText>
        <AppText variant="small" color="textMuted" className="flex-1 text-right">
          {getValueLabel(scale, 5)}
        </AppText>
      </View>
      {isLargeText && value && (
        <AppText variant="label" color="primary">
          {getScaleLabel(scale, value)}
        </AppText>
      )}
    </View>
  );
}
