import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { TextListEditor } from '../../components/forms/TextListEditor';
import { Screen } from '../../components/layout/Screen';
import { PartHeading } from '../../components/safetyPlan/PartHeading';
import { PartNavigation } from '../../components/safetyPlan/PartNavigation';
import { StepContactRows } from '../../components/safetyPlan/StepContactRows';
import { LoadGate } from '../../components/storage/LoadGate';
import { AppText } from '../../components/ui/AppText';
import { PLAN_ITEM_MAX_COUNT, PLAN_ITEM_MAX_LENGTH } from '../../constants/limits';
import { isContactStep, PLAN_PART_IDS } from '../../domain/safetyPlan/safetyPlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlanWithContacts } from '../../hooks/usePlanWithContacts';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useSafetyPlanStore } from '../../hooks/useStores';
import { getNextPartLabel, getPartTitle } from '../../i18n/formatSafetyPlan';
import { PLAN_SUGGESTIONS } from '../../i18n/ptBR/safetyPlanItems';
import { translate } from '../../i18n/translate';
import type { PlanPartId } from '../../schemas/safetyPlan';

type PartParams = { partId: PlanPartId; isDark?: boolean };

/** Edits one part at a time, starting at `partId`. Each change is saved at once. */
export function SafetyPlanPartScreen({
  route: { params },
}: StaticScreenProps<PartParams>): ReactElement {
  const { plan, loadStatus } = usePlanWithContacts();
  const saveItems = useSafetyPlanStore((state) => state.saveItems);
  const { closeScreen } = useRouteActions();
  const [partId, setPartId] = useState(params.partId);
  const partIndex = PLAN_PART_IDS.indexOf(partId);
  const nextPartId = PLAN_PART_IDS[partIndex + 1];
  const title = getPartTitle(partId);
  useAnnouncement(title);

  return (
    <Screen
      key={partId}
      footer={
        <PartNavigation
          previousPartId={PLAN_PART_IDS[partIndex - 1]}
          nextLabel={
            nextPartId ? getNextPartLabel(nextPartId) : translate('safetyPlan.editor.finish')
          }
          onOpenPart={setPartId}
          onNext={() => (nextPartId ? setPartId(nextPartId) : closeScreen())}
        />
      }
    >
      <PartHeading partId={partId} description={translate(`safetyPlan.parts.${partId}.prompt`)} />
      <LoadGate status={loadStatus}>
        {isContactStep(partId) && (
          <StepContactRows stepId={partId} contacts={plan.contacts} isDark={params.isDark} />
        )}
        <AppText variant="caption" color="textMuted">
          {translate('safetyPlan.editor.listHint', { maxCount: PLAN_ITEM_MAX_COUNT })}
        </AppText>
        <TextListEditor
          label={title}
          draftId={`safetyPlan:${partId}`}
          items={plan[partId]}
          suggestions={PLAN_SUGGESTIONS[partId]}
          maxCount={PLAN_ITEM_MAX_COUNT}
          maxLength={PLAN_ITEM_MAX_LENGTH}
          crisisPolicy="ignore"
          onChange={(items) => saveItems(partId, items)}
        />
      </LoadGate>
    </Screen>
  );
}
