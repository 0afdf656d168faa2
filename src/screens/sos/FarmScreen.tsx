import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { FarmScene } from '../../components/sos/FarmScene';
import { useFarmSounds } from '../../components/sos/useFarmSounds';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { translate } from '../../i18n/translate';

export function FarmScreen(): ReactElement {
  const { isSoundEnabled, isBirdsongOn, setIsBirdsongOn, playCall } = useFarmSounds();

  return (
    <Screen>
      <AppText color="textMuted">{translate('sos.farm.instruction')}</AppText>
      <FarmScene isCallAnnounced={!isSoundEnabled} onAnimalPress={playCall} />
      <RowGroup>
        <SettingSwitch name="isSoundEnabled" title={translate('sos.farm.sound')} />
        {isSoundEnabled && (
          <SwitchRow
            title={translate('sos.farm.birdsong')}
            isOn={isBirdsongOn}
            onChange={setIsBirdsongOn}
          />
        )}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        {translate(isSoundEnabled ? 'sos.farm.volumeHint' : 'sos.farm.soundOff')}
      </AppText>
    </Screen>
  );
}
