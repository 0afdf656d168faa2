import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Signpost from 'lucide-react-native/icons/signpost';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';

import {
  countPartEntries,
  getStepNumber,
  type PlanContent,
} from '../../domain/safetyPlan/safetyPlan';
import { getPartTitle } from '../../i18n/formatSafetyPlan';
import { translate } from '../../i18n/translate';
import type { PlanPartId } from '../../schemas/safetyPlan';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const PART_ICONS: Record<PlanPartId, LucideIcon> = {
  warningSigns: Signpost,
  coping: Wind,
  distractions: MapPin,
  helpers: Users,
  services: Stethoscope,
  saferHome: House,
  communication: MessageSquareText,
  reasons: Heart,
};

interface PartRowsProps {
  partIds: readonly PlanPartId[];
  content: PlanContent;
  onOpenPart(partId: PlanPartId): void;
}

export function PartRows({ partIds, content, onOpenPart }: PartRowsProps): ReactElement {
  return (
    <RowGroup>
      {partIds.map((partId) => {
        const number = getStepNumber(partId);
        const title = getPartTitle(partId);
        return (
          <ListRow
            key={partId}
            variant="grouped"
            icon={PART_ICONS[partId]}
            tone={number ? 'primary' : 'accent'}
            title={number ? `${number}. ${title}` : title}
            subtitle={translate('safetyPlan.editor.itemCount', {
              count: countPartEntries(content, partId),
            })}
            onPress={() => onOpenPart(partId)}
          />
        );
      })}
    </RowGroup>
  );
}
