import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PIN_MAX_LENGTH, PIN_MIN_LENGTH } from '../../domain/lock/lockRules';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { translate } from '../../i18n/translate';
import { Screen } from '../layout/Screen';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { PinPad } from './PinPad';

interface NewPinFormProps {
  onSave(pin: string): Promise<void>;
  onCancel(): void;
}

/** Asks for a PIN twice. The first entry is component state and never a draft. */
export function NewPinForm({ onSave, onCancel }: NewPinFormProps): ReactElement {
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isMismatched, setIsMismatched] = useState(false);
  const save = useAction(onSave);
  useBackInterceptor(true, () => (firstPin ? setFirstPin(null) : onCancel()));
  useAnnouncement(firstPin && translate('lock.newPin.repeatTitle'));

  function submitPin(pin: string): void {
    setIsMismatched(firstPin !== null && pin !== firstPin);
    if (pin === firstPin) void save.runAction(pin);
    else setFirstPin(firstPin === null ? pin : null);
  }

  return (
    <Screen>
      <View className="grow justify-center gap-2">
        <PinPad
          key={firstPin === null ? 'first' : 'repeat'}
          title={translate(firstPin ? 'lock.newPin.repeatTitle' : 'lock.newPin.title')}
          hint={translate(firstPin ? 'lock.newPin.repeatHint' : 'lock.newPin.hint', {
            min: PIN_MIN_LENGTH,
            max: PIN_MAX_LENGTH,
          })}
          error={isMismatched ? translate('lock.newPin.mismatch') : undefined}
          onSubmit={submitPin}
        />
        <SaveErrorNotice error={save.error} />
      </View>
    </Screen>
  );
}
