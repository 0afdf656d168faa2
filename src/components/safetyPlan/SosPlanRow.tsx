import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { isPlanEmpty } from '../../domain/safetyPlan/safetyPlan';
import { useSafetyPlan } from '../../hooks/useSafetyPlan';
import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';
import { useIsLocked } from '../../hooks/useIsLocked';

/** Opens the plan, or its editor when the plan is empty and the editor needs no PIN. */
export function SosPlanRow(): ReactElement {
  const navigation = useNavigation();
  const { plan, loadStatus, isLocked } = useSafetyPlan();
  const isEditorLocked = useIsLocked('private');
  // A locked plan, a pending read and a failed read must not be displayed as an empty plan.
  const isEmpty = loadStatus === 'ready' && !isLocked && isPlanEmpty(plan);
  return (
    <ListRow
      icon={ListChecks}
      title={translate('safetyPlan.title')}
      subtitle={translate(isEmpty ? 'safetyPlan.entry.empty' : 'safetyPlan.entry.written')}
      onPress={() =>
        isEmpty && !isEditorLocked
          ? navigation.navigate('SafetyPlanEditor', { isDark: true })
          : navigation.navigate('SafetyPlan')
      }
    />
  );
}
