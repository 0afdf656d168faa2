import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { DraftNotice } from '../../components/forms/DraftNotice';
import { FormFeedback } from '../../components/forms/FormFeedback';
import { Screen } from '../../components/layout/Screen';
import { CUSTOM_MISSION_DRAFT } from '../../components/mission/customMissionDraft';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FactRow } from '../../components/ui/FactRow';
import { TextField } from '../../components/ui/TextField';
import { MISSION_TEXT_MAX_LENGTH } from '../../constants/limits';
import { useHaptics } from '../../hooks/useHaptics';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useMissionStore } from '../../hooks/useStores';
import { useTextForm } from '../../hooks/useTextForm';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../i18n/translate';

export function CustomMissionScreen(): ReactElement {
  const { closeScreen } = useRouteActions();
  const today = useToday();
  const completeMission = useMissionStore((state) => state.completeMission);
  const playImpact = useHaptics();
  const form = useTextForm({
    draft: CUSTOM_MISSION_DRAFT,
    maxLength: MISSION_TEXT_MAX_LENGTH,
    async onSubmit(text) {
      await completeMission(today, text);
      playImpact('light');
      closeScreen();
    },
  });

  return (
    <Screen>
      <AppText role="heading" variant="scene">
        {translate('mission.custom.heading')}
      </AppText>
      <AppText color="textMuted" className="mb-2">
        {translate('mission.custom.body')}
      </AppText>
      <DraftNotice draft={form} />
      <TextField multiline label={translate('mission.custom.label')} {...form.field} />
      <FormFeedback form={form} />
      <Button label={translate('mission.custom.save')} onPress={form.submitForm} className="mb-1" />
      <FactRow icon={Lock} text={translate('mission.custom.privacy')} />
    </Screen>
  );
}
