import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { CUSTOM_MISSION_DRAFT } from '../../components/mission/customMissionDraft';
import { MissionDetails } from '../../components/mission/MissionDetails';
import { OpenMissionButtons } from '../../components/mission/OpenMissionButtons';
import { useDailyMission } from '../../components/mission/useDailyMission';
import { LoadGate } from '../../components/storage/LoadGate';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TextLink } from '../../components/ui/TextLink';
import { createDailyMission, getOfferedMission } from '../../domain/mission/mission';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useHaptics } from '../../hooks/useHaptics';
import { useServices } from '../../hooks/useServices';
import { useMissionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { getMissions } from '../../content/bundledContent';
import { MISSION_LEVELS } from '../../schemas/content';

const LEVEL_CHOICES = MISSION_LEVELS.map((level) => ({
  value: level,
  label: translate(`mission.levels.${level}`),
}));

export function MissionScreen(): ReactElement {
  const navigation = useNavigation();
  const { today, record: storedRecord, loadStatus } = useDailyMission();
  const { chooseMission, selectLevel, swapMission, completeMission, reopenMission } =
    useMissionStore((state) => state);
  const customDraft = useDraft(CUSTOM_MISSION_DRAFT, { text: '' });
  const write = useAction((writeChange: () => Promise<void>) => writeChange());
  const { accessibility } = useServices();
  const playImpact = useHaptics();
  const record = storedRecord ?? createDailyMission(getMissions(), today);
  const offeredMission = getOfferedMission(getMissions(), record);
  const isDone = record.status === 'done';

  async function chooseOfferedMission(): Promise<void> {
    await chooseMission(today);
    accessibility.announceMessage(translate('mission.chosen'));
  }

  async function markMissionDone(): Promise<void> {
    await completeMission(today);
    playImpact('light');
  }

  async function undoCompletion(): Promise<void> {
    await reopenMission(today);
    if (record.customText) customDraft.setValue({ text: record.customText });
  }

  const openButtons = (
    <OpenMissionButtons
      onComplete={() => write.runAction(markMissionDone)}
      onSwap={() => write.runAction(() => swapMission(today))}
      onOpenCustom={() => navigation.navigate('CustomMission')}
    />
  );
  const doneButtons = (
    <>
      <Button
        label={translate('mission.backToHome')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
      <Button
        variant="secondary"
        label={translate('common.undo')}
        onPress={() => write.runAction(undoCompletion)}
      />
    </>
  );

  return (
    <Screen
      footer={
        loadStatus === 'ready' && (
          <>
            <SaveErrorNotice error={write.error} />
            {isDone ? doneButtons : openButtons}
          </>
        )
      }
    >
      <LoadGate status={loadStatus}>
        {!isDone && (
          <SegmentedControl
            label={translate('mission.levelGroup')}
            choices={LEVEL_CHOICES}
            value={offeredMission.level}
            onChange={(level) => write.runAction(() => selectLevel(today, level))}
          />
        )}
        <MissionDetails record={record} offeredMission={offeredMission} />
        {!isDone &&
          (storedRecord ? (
            <AppText variant="caption" color="textMuted" className="py-3 text-center">
              {translate('mission.chosen')}
            </AppText>
          ) : (
            <TextLink
              icon={Pin}
              label={translate('mission.choose')}
              onPress={() => write.runAction(chooseOfferedMission)}
              className="mx-auto"
            />
          ))}
      </LoadGate>
    </Screen>
  );
}
