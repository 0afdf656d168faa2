import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import IdCard from 'lucide-react-native/icons/id-card';
import Trees from 'lucide-react-native/icons/trees';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';

import { findItemTool, type PlanTool } from '../../domain/safetyPlan/safetyPlan';
import { translate } from '../../i18n/translate';
import type { PlanPartId } from '../../schemas/safetyPlan';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const TOOL_ICONS: Record<PlanTool, LucideIcon> = { breathing: Wind, farm: Trees, cards: IdCard };

interface PlanItemListProps {
  partId: PlanPartId;
  items: readonly string[];
}

/** Lists `items`. An item that mentions breathing, the farm or the cards links to that screen. */
export function PlanItemList({ partId, items }: PlanItemListProps): ReactElement {
  const navigation = useNavigation();

  function openTool(tool: PlanTool): void {
    if (tool === 'cards') navigation.navigate('Cards', { isFromCrisis: true });
    else navigation.navigate(tool === 'farm' ? 'Farm' : 'Breathing');
  }

  return (
    <RowGroup>
      {items.map((item) => {
        const tool = findItemTool(partId, item);
        return tool ? (
          <ListRow
            key={item}
            variant="grouped"
            isCompact
            icon={TOOL_ICONS[tool]}
            title={item}
            subtitle={translate(`safetyPlan.use.tools.${tool}`)}
            onPress={() => openTool(tool)}
          />
        ) : (
          <AppText key={item} variant="emphasis" className="px-4 py-3.5">
            {item}
          </AppText>
        );
      })}
    </RowGroup>
  );
}
