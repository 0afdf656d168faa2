import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, type ReactElement, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { PartHeading } from '../../components/safetyPlan/PartHeading';
import { PartNavigation } from '../../components/safetyPlan/PartNavigation';
import { PlanPartContent } from '../../components/safetyPlan/PlanPartContent';
import { StepPicker } from '../../components/safetyPlan/StepPicker';
import { ReadFailureNotice } from '../../components/storage/ReadFailureNotice';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { ActionRow } from '../../components/ui/ActionRow';
import { TextLink } from '../../components/ui/TextLink';
import { isPlanEmpty, listShownParts } from '../../domain/safetyPlan/safetyPlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlanWithContacts } from '../../hooks/usePlanWithContacts';
import { getNextPartLabel, getPartCaption, getPartTitle } from '../../i18n/formatSafetyPlan';
import { translate } from '../../i18n/translate';
import type { PlanPartId } from '../../schemas/safetyPlan';
import { LockedDataNotice } from '../../components/lock/LockedDataNotice';

/**
 * Displays the plan without waiting for storage. Until the read succeeds, and while the plan is
 * locked, it shows the general items.
 */
export function SafetyPlanScreen(): ReactElement {
  const navigation = useNavigation();
  const { loadStatus, isLocked, ...content } = usePlanWithContacts();
  const [selectedPartId, setSelectedPartId] = useState<PlanPartId>('warningSigns');
  const [isWholePlanShown, setIsWholePlanShown] = useState(false);
  const partIds = listShownParts(content.plan);
  // The selected optional part is no longer shown after the editor removes its last item.
  const partId = partIds.includes(selectedPartId) ? selectedPartId : 'warningSigns';
  const partIndex = partIds.indexOf(partId);
  const nextPartId = partIds[partIndex + 1];
  useAnnouncement(isWholePlanShown ? null : `${getPartCaption(partId)}. ${getPartTitle(partId)}`);

  function renderReadNotice(): ReactElement | null {
    if (isLocked) return <LockedDataNotice kind="plan" />;
    if (loadStatus === 'failed') return <ReadFailureNotice />;
    return isPlanEmpty(content.plan) ? <ReadProblemNotice /> : null;
  }

  const links = (
    <ActionRow>
      <TextLink
        icon={isWholePlanShown ? ListOrdered : List}
        label={translate(isWholePlanShown ? 'safetyPlan.use.showSteps' : 'safetyPlan.use.showAll')}
        onPress={() => setIsWholePlanShown(!isWholePlanShown)}
      />
      <TextLink
        icon={Pencil}
        label={translate('safetyPlan.use.edit')}
        onPress={() => navigation.navigate('SafetyPlanEditor', { isDark: true }, { pop: true })}
      />
    </ActionRow>
  );

  if (isWholePlanShown) {
    return (
      <Screen key="wholePlan">
        {links}
        {renderReadNotice()}
        {partIds.map((id) => (
          <Fragment key={id}>
            <PartHeading partId={id} />
            <PlanPartContent partId={id} content={content} />
          </Fragment>
        ))}
      </Screen>
    );
  }

  return (
    <Screen
      key={partId}
      footer={
        <PartNavigation
          previousPartId={partIds[partIndex - 1]}
          nextLabel={
            nextPartId ? getNextPartLabel(nextPartId) : translate('safetyPlan.use.showAllShort')
          }
          onOpenPart={setSelectedPartId}
          onNext={() => (nextPartId ? setSelectedPartId(nextPartId) : setIsWholePlanShown(true))}
        />
      }
    >
      <StepPicker partId={partId} onChange={setSelectedPartId} />
      <PartHeading partId={partId} description={translate(`safetyPlan.parts.${partId}.guidance`)} />
      {renderReadNotice()}
      <PlanPartContent partId={partId} content={content} />
      {links}
    </Screen>
  );
}
