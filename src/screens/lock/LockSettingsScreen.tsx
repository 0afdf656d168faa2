import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { EmergencyDataSwitch } from '../../components/lock/EmergencyDataSwitch';
import { LockIntroduction } from '../../components/lock/LockIntroduction';
import { LockOptionsForm } from '../../components/lock/LockOptionsForm';
import { LockRemovalNotice } from '../../components/lock/LockRemovalNotice';
import { NewPinForm } from '../../components/lock/NewPinForm';
import { PinChallenge } from '../../components/lock/PinChallenge';
import { ResetControl } from '../../components/lock/ResetControl';
import { ResetWaitNotice } from '../../components/lock/ResetWaitNotice';
import { RemoveControl } from '../../components/storage/RemoveControl';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { StatusLine } from '../../components/ui/StatusLine';
import { DEFAULT_LOCK_OPTIONS } from '../../domain/lock/lockRules';
import { useLockStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

/** Each visit asks for the PIN before it shows a control that changes or removes the lock. */
export function LockSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { lock, lockApp, savePin, removePin } = useLockStore((state) => state);
  const [isVerified, setIsVerified] = useState(false);
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  const [isEmergencyDataOpen, setIsEmergencyDataOpen] = useState(
    DEFAULT_LOCK_OPTIONS.isEmergencyDataOpen,
  );
  const [result, setResult] = useState<'created' | 'changed' | 'removed' | null>(null);

  async function saveNewPin(pin: string): Promise<void> {
    await savePin(pin, lock ? {} : { isEmergencyDataOpen });
    setResult(lock ? 'changed' : 'created');
    setIsVerified(true);
    setIsChoosingPin(false);
  }

  async function removeStoredPin(): Promise<void> {
    await removePin();
    setResult('removed');
  }

  function choosePin(): void {
    setResult(null);
    setIsChoosingPin(true);
  }

  function lockNow(): void {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    lockApp();
  }

  if (isChoosingPin) {
    return <NewPinForm onSave={saveNewPin} onCancel={() => setIsChoosingPin(false)} />;
  }

  const resultLine = result && <StatusLine message={translate(`lock.results.${result}`)} />;
  if (!lock) {
    return (
      <Screen
        key="introduction"
        footer={<Button label={translate('lock.introduction.create')} onPress={choosePin} />}
      >
        {resultLine}
        <LockRemovalNotice isPermanent />
        <LockIntroduction />
        <RowGroup>
          <EmergencyDataSwitch isOn={isEmergencyDataOpen} onChange={setIsEmergencyDataOpen} />
        </RowGroup>
      </Screen>
    );
  }

  const lockButton = (
    <Button
      variant="secondary"
      icon={LockKeyhole}
      label={translate('lock.options.lockNow')}
      onPress={lockNow}
    />
  );
  if (!isVerified) {
    return (
      <Screen key="challenge" footer={lockButton}>
        <ResetWaitNotice />
        <View className="grow justify-center gap-2">
          <PinChallenge
            hint={translate('lock.options.verifyHint')}
            onVerified={() => setIsVerified(true)}
          />
          <ResetControl />
        </View>
      </Screen>
    );
  }

  return (
    <Screen key="options" footer={lockButton}>
      {resultLine}
      <LockOptionsForm options={lock} />
      <Button variant="secondary" label={translate('lock.options.change')} onPress={choosePin} />
      <RemoveControl
        label={translate('lock.options.remove')}
        question={translate('lock.options.removeQuestion')}
        confirmLabel={translate('lock.options.removeConfirm')}
        failureMessage={translate('lock.options.removeFailed')}
        onRemove={removeStoredPin}
      />
    </Screen>
  );
}
