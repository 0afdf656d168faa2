import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PIN_MAX_LENGTH, PIN_MIN_LENGTH } from '../../domain/lock/lockRules';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { ScrollTarget } from '../ui/ScrollTarget';
import { PinKey } from './PinKey';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinPadProps {
  title: string;
  hint: string;
  /** Explains why the last submitted PIN was rejected. The next key press hides it. */
  error?: string;
  onSubmit(pin: string): void;
}

/**
 * Renders a numeric keypad, because a system keyboard would cover the SOS buttons and could store
 * the PIN.
 */
export function PinPad({ title, hint, error, onSubmit }: PinPadProps): ReactElement {
  const [pin, setPin] = useState('');
  const [lengthError, setLengthError] = useState<string>();
  const shownError = lengthError ?? (pin === '' ? error : undefined);
  useAnnouncement(shownError);

  function changePin(nextPin: string): void {
    const isTooLong = nextPin.length > PIN_MAX_LENGTH;
    setLengthError(
      isTooLong ? translate('lock.pad.tooLong', { count: PIN_MAX_LENGTH }) : undefined,
    );
    if (!isTooLong) setPin(nextPin);
  }

  function submitPin(): void {
    if (pin.length < PIN_MIN_LENGTH) {
      return setLengthError(translate('lock.pad.tooShort', { count: PIN_MIN_LENGTH }));
    }
    changePin('');
    onSubmit(pin);
  }

  function renderDigitKey(digit: string): ReactElement {
    return <PinKey key={digit} label={digit} onPress={() => changePin(pin + digit)} />;
  }

  return (
    <View className="w-full max-w-[340px] gap-2 self-center">
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={translate('lock.pad.digitCount', { count: pin.length })}
        className="flex-row justify-center gap-3 pt-1"
      >
        {Array.from({ length: Math.max(pin.length, PIN_MIN_LENGTH) }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 ${index < pin.length ? 'border-primary bg-primary' : 'border-outline bg-transparent'}`}
          />
        ))}
      </View>
      {/* The minimum height keeps the keys in place when a message appears. */}
      <ScrollTarget
        isDisabled={!shownError}
        revealKey={shownError}
        className="min-h-11 justify-center"
      >
        <AppText
          variant="caption"
          color={shownError ? 'crisis' : 'textMuted'}
          className="text-center"
        >
          {shownError ?? hint}
        </AppText>
      </ScrollTarget>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-2">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <PinKey
          variant="erase"
          label={translate('lock.pad.erase')}
          accessibleName={translate('lock.pad.eraseLabel')}
          onPress={() => changePin(pin.slice(0, -1))}
        />
        {renderDigitKey('0')}
        <PinKey variant="submit" label={translate('lock.pad.submit')} onPress={submitPin} />
      </View>
    </View>
  );
}
