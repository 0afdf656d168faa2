import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ColorSchemeSection } from '../../components/settings/ColorSchemeSection';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { SpeechRateSection } from '../../components/settings/SpeechRateSection';
import { TextScaleBar } from '../../components/settings/TextScaleBar';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

const SWITCH_NAMES = [
  'isMotionEnabled',
  'isSoundEnabled',
  'isVibrationEnabled',
  'isBreathingVibrationEnabled',
] as const;

export function ComfortScreen(): ReactElement {
  const isBreathingVibrationBlocked = useSettingsStore(
    ({ settings }) => settings.isBreathingVibrationEnabled && !settings.isVibrationEnabled,
  );

  return (
    <>
      <Screen>
        <ColorSchemeSection />
        <SectionHeading title={translate('settings.comfort.senses')} />
        <RowGroup>
          {SWITCH_NAMES.map((name) => (
            <SettingSwitch
              key={name}
              name={name}
              title={translate(`settings.comfort.${name}.title`)}
              subtitle={translate(`settings.comfort.${name}.subtitle`)}
            />
          ))}
        </RowGroup>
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
