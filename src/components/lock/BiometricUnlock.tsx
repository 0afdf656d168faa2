import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useLockStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';

/** The prompt opens only on a tap, because it covers the crisis button. */
export function BiometricUnlock(): ReactElement {
  const unlockWithBiometrics = useLockStore((state) => state.unlockWithBiometrics);
  const [hasFailed, setHasFailed] = useState(false);
  const { runAction, error } = useAction(async () => {
    setHasFailed((await unlockWithBiometrics()) === 'failed');
  });

  return (
    <>
      <View className="flex-row justify-center">
        <TextLink icon={ScanFace} label={translate('lock.biometrics.use')} onPress={runAction} />
      </View>
      {(hasFailed || error) && <Notice message={translate('lock.biometrics.failed')} />}
    </>
  );
}
