import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { PartRows } from '../../components/safetyPlan/PartRows';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { RemoveControl } from '../../components/storage/RemoveControl';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { FactRow } from '../../components/ui/FactRow';
import { Notice } from '../../components/ui/Notice';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { isPlanEmpty, OPTIONAL_PART_IDS, PLAN_STEP_IDS } from '../../domain/safetyPlan/safetyPlan';
import { useAction } from '../../hooks/useAction';
import { usePlanWithContacts } from '../../hooks/usePlanWithContacts';
import { useSafetyPlanStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { PlanPartId } from '../../schemas/safetyPlan';

/** `isDark` is set when the editor opens from a dark screen. */
type EditorParams = { isDark?: boolean } | undefined;

export function SafetyPlanEditorScreen({ route }: StaticScreenProps<EditorParams>): ReactElement {
  const navigation = useNavigation();
  const { loadStatus, ...content } = usePlanWithContacts();
  const removePlan = useSafetyPlanStore((state) => state.removePlan);
  const share = useAction(useSafetyPlanStore((state) => state.sharePlan));

  function openPart(partId: PlanPartId): void {
    navigation.navigate('SafetyPlanPart', { partId, isDark: route.params?.isDark });
  }

  return (
    <Screen
      footer={
        <>
          {share.error && (
            <Notice tone="crisis" message={translate('safetyPlan.editor.shareFailed')} />
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              icon={FileText}
              label={translate('safetyPlan.editor.share')}
              isDisabled={loadStatus !== 'ready' || share.isPending}
              onPress={() => share.runAction(content)}
            />
            <Button
              label={translate('safetyPlan.editor.open')}
              onPress={() => navigation.navigate('SafetyPlan', undefined, { pop: true })}
            />
          </ButtonRow>
        </>
      }
    >
      <AppText color="textMuted">{translate('safetyPlan.editor.introduction')}</AppText>
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        <PartRows partIds={PLAN_STEP_IDS} content={content} onOpenPart={openPart} />
        <SectionHeading title={translate('safetyPlan.editor.optionalHeading')} />
        <PartRows partIds={OPTIONAL_PART_IDS} content={content} onOpenPart={openPart} />
      </LoadGate>
      <FactRow icon={Lock} text={translate('safetyPlan.editor.privacy')} />
      <FactRow icon={Info} text={translate('safetyPlan.credit')} />
      {!isPlanEmpty(content.plan) && (
        <RemoveControl
          label={translate('safetyPlan.editor.remove')}
          question={translate('safetyPlan.editor.removeQuestion')}
          confirmLabel={translate('safetyPlan.editor.removeConfirm')}
          failureMessage={translate('safetyPlan.editor.removeFailed')}
          onRemove={removePlan}
        />
      )}
    </Screen>
  );
}
