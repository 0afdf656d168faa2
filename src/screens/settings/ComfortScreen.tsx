import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ColorSchemeSection } from '../../components/settings/ColorSchemeSection';
import { ComfortSample } from '../../components/settings/ComfortSample';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { SpeechRateSection } from '../../components/settings/SpeechRateSection';
import { TextScaleBar } from '../../components/settings/TextScaleBar';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

const DISPLAY_SWITCH_NAMES = ['isPaletteMuted', 'isLineSpacingWide'] as const;
const SENSE_SWITCH_NAMES = [
  'isMotionEnabled',
  'isSoundEnabled',
  'isVibrationEnabled',
  'isBreathingVibrationEnabled',
] as const;

type SwitchName = (typeof DISPLAY_SWITCH_NAMES | typeof SENSE_SWITCH_NAMES)[number];

function renderSwitch(name: SwitchName): ReactElement {
  return (
    <SettingSwitch
      key={name}
      name={name}
      title={translate(`settings.comfort.${name}.title`)}
      subtitle={translate(`settings.comfort.${name}.subtitle`)}
    />
  );
}

export function ComfortScreen(): ReactElement {
  const isBreathingVibrationBlocked = useSettingsStore(
    ({ settings }) => settings.isBreathingVibrationEnabled && !settings.isVibrationEnabled,
  );

  return (
    <>
      <Screen>
        <ColorSchemeSection />
        <RowGroup>{DISPLAY_SWITCH_NAMES.map(renderSwitch)}</RowGroup>
        <ComfortSample />
        <SectionHeading title={translate('settings.comfort.senses')} />
        <RowGroup>{SENSE_SWITCH_NAMES.map(renderSwitch)}</RowGroup>
        {isBreathingVibrationBlocked && (
          <Notice message={translate('settings.comfort.breathingNeedsVibration')} />
        )}
        <SpeechRateSection />
        <AppText variant="caption" color="textMuted" className="text-center">
          {`${translate('settings.savedAtOnce')} ${translate('settings.comfort.textScaleHint')}`}
        </AppText>
      </Screen>
      <TextScaleBar />
    </>
  );
}
