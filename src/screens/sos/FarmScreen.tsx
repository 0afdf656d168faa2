import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { FarmScene } from '../../components/sos/FarmScene';
import { useFarmSounds } from '../../components/sos/useFarmSounds';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function FarmScreen(): ReactElement {
  const { isSoundEnabled, isBirdsongOn, setIsBirdsongOn, playCall } = useFarmSounds();
  const updateSettings = useAction(useSettingsStore((state) => state.updateSettings));

  return (
    <Screen>
      <AppText color="textMuted">{translate('sos.farm.instruction')}</AppText>
      <FarmScene isCallAnnounced={!isSoundEnabled} onAnimalPress={playCall} />
      {isSoundEnabled ? (
        <>
          <Card variant="flush">
            <SwitchRow
              title={translate('sos.farm.birdsong')}
              isOn={isBirdsongOn}
              onChange={setIsBirdsongOn}
            />
          </Card>
          <AppText variant="caption" color="textMuted">
            {translate('sos.farm.silentMode')}
          </AppText>
        </>
      ) : (
        <Notice
          isStatic
          icon={VolumeOff}
          message={translate('sos.farm.soundOff')}
          action={{
            label: translate('sos.farm.enableSound'),
            onPress: () => void updateSettings.runAction({ isSoundEnabled: true }),
          }}
        />
      )}
      <SaveErrorNotice error={updateSettings.error} />
    </Screen>
  );
}
